import type { QueueEntry } from "@/sync";

import { getSyncState } from "./syncState";

const queueEntry: QueueEntry = {
  id: "run",
  pendingAnswerCount: 0,
  pendingPhotoCount: 1,
  rejectedPhotos: [],
  rejectionCode: undefined,
};

test("a run is pending while this phone has some of it to send", () => {
  expect(getSyncState(queueEntry, [{ uploadState: "pending" }])).toBe("pending");
});

test.each([
  ["missing", "photo_missing"],
  ["uploaded", "synced"],
] as const)("with nothing to send, a photo that is %s gives %s", (uploadState, expectedState) => {
  expect(getSyncState(undefined, [{ uploadState }])).toBe(expectedState);
});
