import { v7 } from "uuid";

/** Returns a version 7 UUID. */
export function createId(): string {
  return v7();
}
