import { isAxiosError } from "axios";

import type { ProblemDetails } from "./generated";
import { zProblemDetails } from "./generated/zod.gen";

/** Text for users, keyed by problem code. */
export type ErrorMessages = Readonly<Record<string, string>>;

export const SERVER_FAILURE_MESSAGE = "Roundmark's server has a problem. Try again in a moment.";

const MESSAGES_BY_STATUS: Readonly<Record<number, string>> = {
  400: "Something you entered wasn't accepted. Check it and try again.",
  401: "Sign in again to continue.",
  403: "You don't have access to this.",
  404: "This no longer exists.",
  409: "This has changed since you opened it. Refresh and try again.",
  413: "This is too large to send.",
  429: "Roundmark is busy. Wait a moment and try again.",
};
/** A proxy sends these, without a problem document, when a filter's IDs exceed its URL limit. */
const URL_TOO_LONG_STATUSES = [414, 431];
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Returns the server's problem document, if `error` is a response that holds one. */
export function getProblem(error: unknown): ProblemDetails | undefined {
  return isAxiosError(error) ? zProblemDetails.safeParse(error.response?.data).data : undefined;
}

/** Reports whether the request got no response. */
export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** Reports whether the server refused the request, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): boolean {
  const status = getProblem(error)?.status;
  return status !== undefined && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
}

function isUrlTooLong(error: unknown): boolean {
  return isAxiosError(error) && URL_TOO_LONG_STATUSES.includes(error.response?.status ?? 0);
}

/** Returns the delay that the response's Retry-After header asks for, or 0. */
export function getRetryAfterMs(error: unknown): number {
  const seconds = isAxiosError(error) ? Number(error.response?.headers["retry-after"]) : 0;
  return seconds > 0 ? seconds * 1000 : 0;
}

/** Returns the text that tells a user about `error`, preferring an entry of `messages`. */
export function describeError(error: unknown, messages: ErrorMessages = {}): string {
  if (isConnectionError(error)) return "Can't connect. Check your connection and try again.";
  if (isUrlTooLong(error)) return "Too many filter options are selected. Choose fewer, or all.";
  const problem = getProblem(error);
  const message = problem && (messages[problem.code] ?? MESSAGES_BY_STATUS[problem.status]);
  const isServerFailure = isAxiosError(error) && (error.response?.status ?? 0) >= 500;
  return message ?? (isServerFailure ? SERVER_FAILURE_MESSAGE : "Something went wrong. Try again.");
}
