import type { PushPermission } from "@/services/push";

/** Who reminds the member of due work. It is undefined while that is not known yet. */
export type ReminderSource = "server" | "device" | "none" | undefined;

/** A value is undefined until it has been read. */
export interface PushState {
  permission: PushPermission | undefined;
  hasGateway: boolean | undefined;
  hasToken: boolean;
  /** A phone without Google Play services gets no token. */
  hasTokenFailed: boolean;
}

export function chooseReminderSource(state: PushState): ReminderSource {
  const { permission, hasGateway, hasToken, hasTokenFailed } = state;
  if (permission === undefined || hasGateway === undefined) return undefined;
  if (permission !== "granted") return "none";
  if (!hasGateway) return "device";
  if (hasToken) return "server";
  return hasTokenFailed ? "device" : undefined;
}
