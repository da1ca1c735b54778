import type { ScheduleSummary } from "@/api";

import { describeAssignees, describeTiming, describeWindowStart, formatList } from "./descriptions";

test.each<[Partial<ScheduleSummary>, string]>([
  [{ recurrence: "once" }, "Once on Mon 11 Jan 2027 at 09:00"],
  [{ dueTimes: ["07:00", "12:00", "17:00"] }, "Every day at 07:00, 12:00 and 17:00"],
  [{ recurrence: "weekly", weekdays: [1, 7] }, "Every Mon and Sun at 09:00"],
  [{ recurrence: "weekly", weekdays: [1, 2, 3, 4, 5] }, "Every weekday at 09:00"],
  [{ recurrence: "monthly", monthDay: 22 }, "Monthly on the 22nd at 09:00"],
  [{ recurrence: "monthly", monthDay: 31 }, "Monthly on the last day at 09:00"],
])("describes the timing %j as %s", (overrides, expected) => {
  const defaults = { weekdays: [], dueTimes: ["09:00"], startDate: "2027-01-11" };

  expect(describeTiming({ recurrence: "daily", ...defaults, ...overrides })).toBe(expected);
});

test.each([
  [{ shared: true, assigneeCount: 0 }, "Anyone at the site"],
  [{ shared: true, assigneeCount: 3 }, "Any one of 3 people"],
  [{ shared: false, assigneeCount: 3000 }, "3,000 people"],
  [{ shared: false, assigneeCount: 1, firstAssigneeName: "Jo Patel" }, "Jo Patel"],
])("describes the assignees %j as %s", (summary, expected) => {
  expect(describeAssignees(summary)).toBe(expected);
});

test.each([
  [undefined, "On the day it's due"],
  [0, "At the due time"],
  [90, "90 minutes before it's due"],
  [120, "2 hours before it's due"],
  [1440, "1 day before it's due"],
])("describes a window start of %s minutes as %s", (minutes, expected) => {
  expect(describeWindowStart(minutes)).toBe(expected);
});

test("counts the items of a list beyond maxItemCount", () => {
  expect(formatList(["A", "B", "C", "D"], 2)).toBe("A, B and 2 more");
});
