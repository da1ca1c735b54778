import { isAxiosError } from "axios";

import { isRefusal } from "@/api";

/** A `catch` handler that turns a refusal into undefined, and rethrows any other error. */
export function ignoreRefusal(error: unknown): undefined {
  if (!isRefusal(error)) throw error;
  return undefined;
}

/** Reports whether the server, or a proxy in front of it, refused the request for its size. */
export function isBodyTooLarge(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 413;
}
