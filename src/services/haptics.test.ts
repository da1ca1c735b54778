import { notificationAsync } from "expo-haptics";

import { deviceHaptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

test("plays the system's warning pattern", async () => {
  await deviceHaptics.playWarning();

  expect(notificationAsync).toHaveBeenCalledWith("warning");
});
