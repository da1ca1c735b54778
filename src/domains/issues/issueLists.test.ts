import { buildIssue } from "@dev/testing/issues";

import { groupRepeats, sortByUrgency } from "./issueLists";

const source = { runId: "run-1", stepId: "step-1", templateName: "Checks", answerChanged: false };

test("orders by critical severity, then due date, then severity", () => {
  const expected = [
    buildIssue({ severity: "critical" }),
    buildIssue({ severity: "low", dueDate: "2027-01-10" }),
    buildIssue({ severity: "high", dueDate: "2027-01-12" }),
    buildIssue({ severity: "high" }),
    buildIssue({ severity: "low" }),
  ];

  expect(sortByUrgency([...expected].reverse())).toEqual(expected);
});

test("groups failures of one step at one site under the newest", () => {
  const older = buildIssue({ source, createdAt: "2027-01-10T08:00:00Z" });
  const newer = buildIssue({ source, createdAt: "2027-01-11T08:00:00Z" });

  expect(groupRepeats([older, newer])).toEqual([{ issue: newer, issueCount: 2 }]);
});

test.each([
  ["at another site", { siteId: "site-2" }],
  ["that is resolved", { status: "resolved" as const }],
])("does not group a failure %s", (_description, overrides) => {
  const issues = [buildIssue({ source }), buildIssue({ source, ...overrides })];

  expect(groupRepeats(issues)).toHaveLength(2);
});
