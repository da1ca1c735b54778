import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createDevicePush } from "./push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const data = { kind: "assignment_due", targetId: "assignment-1" };
const notification = { request: { content: { data } } };
const reminder = { id: "reminder-1", title: "Due soon", body: "Site A", data, deviceTimeMs: 5000 };

beforeEach(() => jest.resetAllMocks());

function trackScheduledIds() {
  const scheduledIds = new Set<string>();
  native.scheduleNotificationAsync.mockImplementation(({ identifier }) =>
    scheduledIds.add(identifier)
  );
  native.cancelAllScheduledNotificationsAsync.mockImplementation(() => scheduledIds.clear());
  return scheduledIds;
}

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the status %j as %s", async (status, expected) => {
  native.getPermissionsAsync.mockResolvedValue(status);

  expect(await createDevicePush().getPermission()).toBe(expected);
});

test("creates a channel for the permission prompt on Android only", async () => {
  native.requestPermissionsAsync.mockResolvedValue({ granted: true });

  await createDevicePush().requestPermission();

  const expectedCount = Platform.OS === "android" ? 1 : 0;
  expect(native.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
});

test("registers with the device's own token", async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: "token-1" });

  expect(await createDevicePush().register()).toEqual({ token: "token-1", platform: Platform.OS });
});

test("reports a token that the system replaced", () => {
  const handler = jest.fn();
  createDevicePush().onTokenChange(handler);

  native.addPushTokenListener.mock.lastCall[0]({ type: Platform.OS, data: "token-2" });

  expect(handler).toHaveBeenCalledWith({ token: "token-2", platform: Platform.OS });
});

test("passes on the data of a received notification", () => {
  const handler = jest.fn();
  createDevicePush().onReceive(handler);

  native.addNotificationReceivedListener.mock.lastCall[0](notification);

  expect(handler).toHaveBeenCalledWith(data);
});

test("passes on the data of a tapped notification", () => {
  const handler = jest.fn();
  createDevicePush().onOpen(handler);

  native.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(handler).toHaveBeenCalledWith(data);
});

test("passes on the tap that launched the app only once", () => {
  native.getLastNotificationResponse.mockReturnValue({ notification });
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null)
  );
  const push = createDevicePush();
  const handler = jest.fn();

  push.onOpen(handler);
  push.onOpen(handler);

  expect(handler.mock.calls).toEqual([[data]]);
});

test("schedules a reminder at its device time", async () => {
  await createDevicePush().replaceReminders([reminder]);

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "reminder-1",
    content: { title: "Due soon", body: "Site A", data, sound: true },
    trigger: { type: "date", date: 5000, channelId: "default" },
  });
});

test("keeps only the reminders of the later of two overlapping calls", async () => {
  const scheduledIds = trackScheduledIds();
  const push = createDevicePush();

  await Promise.all([
    push.replaceReminders([reminder]),
    push.replaceReminders([{ ...reminder, id: "reminder-2" }]),
  ]);

  expect([...scheduledIds]).toEqual(["reminder-2"]);
});

test("clears reminders that are still being scheduled", async () => {
  const scheduledIds = trackScheduledIds();
  const push = createDevicePush();

  await Promise.all([push.replaceReminders([reminder]), push.clearNotifications()]);

  expect([...scheduledIds]).toEqual([]);
});
