import { buildIssue } from "@dev/testing/issues";

import { isPastDue, listAllowedStatuses } from "./statusRules";

const MEMBERS = {
  owner: { id: "owner-1", isManager: false },
  colleague: { id: "colleague-1", isManager: false },
  manager: { id: "manager-1", isManager: true },
};

test.each([
  ["owner", "open", ["in_progress", "resolved"]],
  ["owner", "in_progress", ["resolved"]],
  ["owner", "resolved", []],
  ["colleague", "open", []],
  ["manager", "open", ["in_progress", "resolved"]],
  ["manager", "resolved", ["open", "verified"]],
  ["manager", "verified", []],
] as const)("the %s may move an issue from %s to %j", (memberName, status, expected) => {
  expect(listAllowedStatuses({ status, ownerId: "owner-1" }, MEMBERS[memberName])).toEqual(
    expected
  );
});

test.each([
  ["2027-01-12T04:59:00Z", false],
  ["2027-01-12T05:00:00Z", true],
])("at %s, an issue due on 11 January in New York is past due: %s", (now, expected) => {
  const issue = buildIssue({ dueDate: "2027-01-11", siteTimeZone: "America/New_York" });

  expect(isPastDue(issue, Date.parse(now))).toBe(expected);
});

test("a resolved issue is not past due", () => {
  const issue = buildIssue({ dueDate: "2027-01-11", status: "resolved" });

  expect(isPastDue(issue, Date.parse("2027-02-01T00:00:00Z"))).toBe(false);
});
