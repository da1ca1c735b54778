import { buildStep } from "@dev/testing/builders";

import type { Step } from "@/api";

import { buildDeletePhotoEdit } from "./photoEdits";
import type { RunRecord } from "./runSource";

function buildRecord(step: Step, photoIds: string[]): RunRecord {
  return {
    answers: {},
    photos: photoIds.map((id) => ({
      id,
      stepId: step.id,
      authorId: "member",
      source: "camera",
      width: 1600,
      height: 1200,
      takenAt: "2027-01-11T08:00:00Z",
      uploadState: "pending",
    })),
  };
}

test("deleting the last photo of a photo step clears its answer", () => {
  const step = buildStep({ type: "photo" });

  expect(buildDeletePhotoEdit(buildRecord(step, ["a"]), step, "a").answer).toEqual({ value: "" });
});

test("deleting one of two photos of a photo step keeps its answer", () => {
  const step = buildStep({ type: "photo" });

  expect(buildDeletePhotoEdit(buildRecord(step, ["a", "b"]), step, "a").answer).toBeUndefined();
});

test("deleting a supporting photo keeps the step's answer", () => {
  const step = buildStep();

  expect(buildDeletePhotoEdit(buildRecord(step, ["a"]), step, "a").answer).toBeUndefined();
});
