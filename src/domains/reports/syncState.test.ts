import { getSyncState } from "./syncState";

test.each([
  ["pending", "pending"],
  ["uploaded", "synced"],
] as const)("another phone's %s photo leaves the run %s", (uploadState, expectedState) => {
  expect(getSyncState(undefined, [{ uploadState }])).toBe(expectedState);
});
