import { chooseReminderSource, type PushState } from "./reminderSource";

function chooseSource(overrides: Partial<PushState>) {
  return chooseReminderSource({
    permission: "granted",
    hasGateway: true,
    hasToken: false,
    hasTokenFailed: false,
    ...overrides,
  });
}

test("the phone schedules reminders when the server has no gateway", () => {
  expect(chooseSource({ hasGateway: false })).toBe("device");
});

test("the phone schedules reminders when it cannot get a token", () => {
  expect(chooseSource({ hasTokenFailed: true })).toBe("device");
});

test("the server sends reminders once the phone has a token", () => {
  expect(chooseSource({ hasToken: true, hasTokenFailed: true })).toBe("server");
});

test("there are no reminders without permission", () => {
  expect(chooseSource({ permission: "denied", hasGateway: false })).toBe("none");
});

test("the source is unknown until the server's settings have been read", () => {
  expect(chooseSource({ hasGateway: undefined })).toBeUndefined();
});
