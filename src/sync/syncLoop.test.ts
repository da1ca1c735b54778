import { FakeApi } from "@dev/testing/fakeApi";
import { AxiosError, type AxiosResponse } from "axios";

import { calculateRetryDelayMs } from "./backoff";
import { SyncLoop } from "./syncLoop";

const HOUR_MS = 60 * 60_000;
const fakeApi = new FakeApi();

afterEach(() => jest.useRealTimers());

async function createLoop() {
  const { workspace } = (await fakeApi.createScenario()).phone;
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const runCycle = jest.fn().mockResolvedValue(true);
  return { workspace, runCycle, loop: new SyncLoop(workspace, runCycle) };
}

test("edits are sent together two seconds after the first", async () => {
  const { workspace, runCycle } = await createLoop();

  workspace.onLocalChange?.("edit");
  await jest.advanceTimersByTimeAsync(1500);
  workspace.onLocalChange?.("edit");
  await jest.advanceTimersByTimeAsync(500);

  expect(runCycle).toHaveBeenCalledTimes(1);
});

test("requests made during a cycle lead to one more cycle", async () => {
  const { loop, runCycle } = await createLoop();

  await Promise.all([loop.requestSync(), loop.requestSync(), loop.requestSync()]);

  expect(runCycle).toHaveBeenCalledTimes(2);
});

test("an idle loop syncs every minute", async () => {
  const { loop, runCycle } = await createLoop();
  await loop.requestSync();

  await jest.advanceTimersByTimeAsync(3 * 60_000);

  expect(runCycle).toHaveBeenCalledTimes(4);
});

test("syncNow resets the backoff", async () => {
  const { loop, runCycle } = await createLoop();
  runCycle.mockRejectedValue(new AxiosError("Network Error"));
  await loop.requestSync();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  await loop.syncNow();
  runCycle.mockClear();
  await jest.advanceTimersByTimeAsync(2000);

  expect(runCycle).toHaveBeenCalledTimes(1);
});

test.each([
  { hasPushFailed: false, expectedCycleCount: 1 },
  { hasPushFailed: true, expectedCycleCount: 0 },
])(
  "an edit during the backoff starts $expectedCycleCount cycles when hasPushFailed is $hasPushFailed",
  async ({ hasPushFailed, expectedCycleCount }) => {
    const { workspace, loop, runCycle } = await createLoop();
    runCycle.mockImplementation(async () => {
      if (hasPushFailed) workspace.onTransfer?.("push_failed");
      throw new AxiosError("Network Error");
    });
    for (let index = 0; index < 10; index++) await loop.requestSync();
    runCycle.mockClear();

    workspace.onLocalChange?.("edit");
    await jest.advanceTimersByTimeAsync(2000);

    expect(runCycle).toHaveBeenCalledTimes(expectedCycleCount);
  }
);

test("the backoff does not grow while each failed cycle stores some work", async () => {
  const { workspace, loop, runCycle } = await createLoop();
  runCycle.mockImplementation(async () => {
    workspace.onTransfer?.("stored");
    throw new AxiosError("Network Error");
  });
  for (let index = 0; index < 10; index++) await loop.requestSync();
  runCycle.mockClear();

  await jest.advanceTimersByTimeAsync(2000);

  expect(runCycle).toHaveBeenCalled();
});

test("nothing is sent until the server's Retry-After delay has passed", async () => {
  const { loop, runCycle } = await createLoop();
  const response = { status: 429, headers: { "retry-after": "30" } } as unknown as AxiosResponse;
  runCycle.mockRejectedValueOnce(
    new AxiosError("Too Many Requests", undefined, undefined, undefined, response)
  );
  await loop.requestSync();

  await jest.advanceTimersByTimeAsync(29_000);
  await loop.syncNow();
  const cycleCountBeforeDelay = runCycle.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1000);

  expect([cycleCountBeforeDelay, runCycle.mock.calls.length]).toEqual([1, 2]);
});

test.each([
  [1, 0, 2000],
  [3, 0, 8000],
  [3, 1, 4000],
  [2000, 0, HOUR_MS],
])(
  "after %i failures with jitter %i the delay is %i ms",
  (failureCount, random, expectedDelayMs) => {
    expect(calculateRetryDelayMs(failureCount, random)).toBe(expectedDelayMs);
  }
);
