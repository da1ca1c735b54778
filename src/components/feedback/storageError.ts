import { showToast } from "./Toast";

/** What the user reads when a write to the phone's storage fails. */
export const STORAGE_ERROR_MESSAGE =
  "Your phone couldn't store this. Free up some space and try again.";

export function showStorageError(): void {
  showToast(STORAGE_ERROR_MESSAGE, { isError: true });
}
