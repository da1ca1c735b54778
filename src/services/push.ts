import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createTaskQueue } from "@/utils/taskQueue";

/** Equals `defaultChannel` of the expo-notifications plugin in app.json, which FCM pushes use. */
const ANDROID_CHANNEL_ID = "default";

/** `undetermined` means that the system's prompt can still be shown. */
export type PushPermission = "granted" | "undetermined" | "denied";

export interface PushToken {
  token: string;
  platform: "ios" | "android";
}

/** A notification that the device shows by itself at `deviceTimeMs`. */
export interface Reminder {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
  deviceTimeMs: number;
}

type Unsubscribe = () => void;

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Returns the device's own APNs or FCM token. Rejects if the device cannot get one. */
  register: () => Promise<PushToken>;
  onTokenChange: (handler: (token: PushToken) => void) => Unsubscribe;
  /** Passes the data of each notification that arrives while the app is in the foreground. */
  onReceive: (handler: (data: unknown) => void) => Unsubscribe;
  /** Passes the data of each tapped notification once, including one that launched the app. */
  onOpen: (handler: (data: unknown) => void) => Unsubscribe;
  replaceReminders: (reminders: readonly Reminder[]) => Promise<void>;
  /** Cancels the reminders and removes the delivered notifications. */
  clearNotifications: () => Promise<void>;
}

export function createDevicePush(): PushService {
  const enqueueTask = createTaskQueue();
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => {
      // Android 13 shows its prompt only once a channel exists.
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings,
    register: async () => {
      await createAndroidChannel();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    },
    onTokenChange: (handler) => {
      const subscription = Notifications.addPushTokenListener((token) =>
        handler(toPushToken(token))
      );
      return () => subscription.remove();
    },
    onReceive: (handler) => {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        handler(request.content.data)
      );
      return () => subscription.remove();
    },
    onOpen: subscribeToTaps,
    replaceReminders: (reminders) => enqueueTask(() => replaceReminders(reminders)),
    clearNotifications: () =>
      enqueueTask(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
  };
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Assignments and issues",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function subscribeToTaps(handler: (data: unknown) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would get the same tap.
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function replaceReminders(reminders: readonly Reminder[]): Promise<void> {
  await createAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, deviceTimeMs, ...content } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: deviceTimeMs,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  }
}

function toPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

function toPushToken({ data }: Notifications.DevicePushToken): PushToken {
  return { token: String(data), platform: Platform.OS === "ios" ? "ios" : "android" };
}
