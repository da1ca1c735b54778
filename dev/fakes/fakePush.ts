import type { PushPermission, PushService, Reminder } from "@/services/push";
import { createId } from "@/utils/ids";

type DataHandler = (data: unknown) => void;

export interface FakePush extends PushService {
  /** The system's setting. A request turns `undetermined` into `granted`. */
  permission: PushPermission;
  reminders: readonly Reminder[];
  setPermission: (permission: PushPermission) => void;
  emitReceive: DataHandler;
  emitOpen: DataHandler;
}

/** `launchData` is the data of a notification whose tap launched the app. */
export function createFakePush(launchData?: unknown): FakePush {
  const receiveHandlers = new Set<DataHandler>();
  const openHandlers = new Set<DataHandler>();
  const unhandledTaps = launchData === undefined ? [] : [launchData];
  let token: string | undefined;

  const push: FakePush = {
    permission: "granted",
    reminders: [],
    setPermission: (permission) => {
      push.permission = permission;
    },
    emitReceive: (data) => receiveHandlers.forEach((handler) => handler(data)),
    emitOpen: (data) => openHandlers.forEach((handler) => handler(data)),

    getPermission: async () => push.permission,
    requestPermission: async () => {
      if (push.permission === "undetermined") push.setPermission("granted");
      return push.permission;
    },
    openSettings: async () => push.setPermission("granted"),
    register: async () => ({ token: (token ??= `fake-${createId()}`), platform: "android" }),
    onTokenChange: () => () => undefined,
    onReceive: (handler) => {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },
    onOpen: (handler) => {
      openHandlers.add(handler);
      unhandledTaps.splice(0).forEach((data) => handler(data));
      return () => openHandlers.delete(handler);
    },
    replaceReminders: async (reminders) => {
      push.reminders = reminders;
    },
    clearNotifications: () => push.replaceReminders([]),
  };
  return push;
}
