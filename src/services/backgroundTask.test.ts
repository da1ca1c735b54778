import { BackgroundTaskResult } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { deviceBackgroundTask } from "./backgroundTask";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  ...jest.requireActual("expo-background-task"),
  registerTaskAsync: jest.fn(),
}));

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])("reports a task that resolves with %s to the system", async (isSuccess, expectedResult) => {
  void deviceBackgroundTask.registerTask(async () => isSuccess);
  const runDefinedTask = jest.mocked(defineTask).mock.lastCall?.[1];

  const result = await runDefinedTask?.({
    data: undefined,
    error: null,
    executionInfo: { eventId: "1", taskName: "sync" },
  });

  expect(result).toBe(expectedResult);
});
