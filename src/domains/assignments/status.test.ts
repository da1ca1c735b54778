import { getAssignmentStatus } from "./status";

const [PAST, NOW, FUTURE] = [
  "2027-01-11T08:00:00Z",
  "2027-01-11T09:00:00Z",
  "2027-01-11T10:00:00Z",
];

test.each([
  ["not_open", { opensAt: FUTURE, dueAt: FUTURE }],
  ["not_started", { opensAt: NOW, dueAt: NOW }],
  ["in_progress", { startedAt: PAST, dueAt: FUTURE }],
  ["overdue", { startedAt: PAST, dueAt: PAST, closesAt: NOW }],
  ["missed", { dueAt: PAST, closesAt: PAST }],
  ["cancelled", { dueAt: PAST, cancelledAt: PAST }],
  ["completed", { dueAt: PAST, cancelledAt: PAST, completedAt: NOW }],
])("derives %s from %j", (expectedStatus, times) => {
  expect(getAssignmentStatus(times, Date.parse(NOW))).toBe(expectedStatus);
});
