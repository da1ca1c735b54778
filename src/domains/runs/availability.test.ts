import { buildWorkState, WORK_ID } from "@dev/testing/workState";

import { canStartUnscheduled, getRunAvailability } from "./availability";

const [PAST, NOW, FUTURE] = [
  "2027-01-11T08:00:00Z",
  "2027-01-11T09:00:00Z",
  "2027-01-11T10:00:00Z",
];

test.each([
  ["inside its window", "open", { assignment: { opensAt: PAST, closesAt: FUTURE } }],
  ["before its window", "not_open", { assignment: { opensAt: FUTURE } }],
  ["after its window", "closed", { assignment: { closesAt: PAST } }],
  ["begun here before it closed", "open", { assignment: { closesAt: PAST }, localRun: {} }],
  ["begun here and since cancelled", "open", { localRun: { assignmentId: WORK_ID } }],
  ["completed by a colleague", "completed", { assignment: { completedAt: PAST }, localRun: {} }],
  ["of another member", "not_assigned", {}],
])("an assignment %s is %s", (_description, expectedAvailability, options) => {
  expect(getRunAvailability(buildWorkState(options), WORK_ID, Date.parse(NOW))).toBe(
    expectedAvailability
  );
});

test.each([
  ["worker", "safety", true],
  ["worker", "audit", false],
  ["auditor", "audit", true],
  ["executive", "sop", false],
] as const)("role %s may start an unscheduled %s: %s", (role, category, expectedResult) => {
  expect(canStartUnscheduled(role, category)).toBe(expectedResult);
});
