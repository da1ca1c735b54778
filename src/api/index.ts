export { BULK_TIMEOUT_MS, createConnection, type Connection } from "./connection";
export {
  describeError,
  getProblem,
  getRetryAfterMs,
  isConnectionError,
  isRefusal,
  type ErrorMessages,
  SERVER_FAILURE_MESSAGE,
} from "./errors";
export * from "./generated";
export type { Client } from "./generated/client";
export * from "./generated/zod.gen";
export { buildMultipartOptions } from "./multipart";
export { fetchAllPages, PAGING_OPTIONS } from "./paging";
