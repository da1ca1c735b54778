import type { z } from "zod";

/** Returns the value in `text`, or undefined unless it is JSON that matches `schema`. */
export function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
