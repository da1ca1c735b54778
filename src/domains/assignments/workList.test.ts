import { buildWorkState, WORK_ID, type WorkStateOptions } from "@dev/testing/workState";

import { buildWorkList } from "./workList";

const NOW_MS = Date.parse("2027-01-11T12:00:00Z");
const DUE_TOMORROW = { dueAt: "2027-01-12T00:30:00Z", dueDate: "2027-01-12" };
const DUE_YESTERDAY = { dueAt: "2027-01-10T17:00:00Z", dueDate: "2027-01-10" };
const CLOSED = { dueAt: "2027-01-11T09:00:00Z", closesAt: "2027-01-11T10:00:00Z" };

function listWork(options: WorkStateOptions) {
  return buildWorkList(buildWorkState(options), NOW_MS);
}

test("lists tomorrow's assignment as upcoming", () => {
  expect(listWork({ assignment: DUE_TOMORROW })).toMatchObject({
    today: [],
    upcoming: [{ id: WORK_ID }],
  });
});

test("takes today from the site's zone", () => {
  expect(listWork({ assignment: DUE_TOMORROW, timeZone: "Pacific/Auckland" }).today).toHaveLength(
    1
  );
});

test("lists tomorrow's assignment today once its window has opened", () => {
  const assignment = { ...DUE_TOMORROW, opensAt: "2027-01-11T11:00:00Z" };

  expect(listWork({ assignment }).today).toHaveLength(1);
});

test("keeps an earlier day's overdue assignment", () => {
  expect(listWork({ assignment: DUE_YESTERDAY }).today).toMatchObject([
    { status: "overdue", isBacklog: true },
  ]);
});

test("omits work that was due and completed yesterday", () => {
  const assignment = { ...DUE_YESTERDAY, completedAt: "2027-01-10T16:00:00Z" };

  expect(listWork({ assignment })).toEqual({ today: [], upcoming: [] });
});

test("shows a run submitted offline as completed", () => {
  const localRun = { submission: { id: "submission", completedAt: "2027-01-11T11:00:00Z" } };

  expect(listWork({ assignment: {}, localRun }).today).toMatchObject([{ status: "completed" }]);
});

test("omits an assignment whose window has closed", () => {
  expect(listWork({ assignment: CLOSED })).toEqual({ today: [], upcoming: [] });
});

test("keeps a closed assignment that has answers on the phone", () => {
  expect(listWork({ assignment: CLOSED, localRun: {} }).today).toMatchObject([
    { kind: "withdrawn" },
  ]);
});

test("keeps a run whose assignment has left the working set", () => {
  expect(listWork({ localRun: { assignmentId: WORK_ID } }).today).toMatchObject([
    { kind: "withdrawn" },
  ]);
});

test("keeps an unscheduled run begun on an earlier day", () => {
  const localRun = { startedAt: "2027-01-04T09:00:00Z" };

  expect(listWork({ localRun }).today).toMatchObject([{ kind: "unscheduled" }]);
});

test("omits a discarded run", () => {
  expect(listWork({ localRun: { discarded: true } }).today).toEqual([]);
});
