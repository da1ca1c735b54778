import { MAX_REMINDER_COUNT, planDueReminders, type ReminderInput } from "./dueReminders";

const NOW = "2027-01-11T08:00:00Z";
const assignment = {
  id: "assignment-1",
  siteId: "site-1",
  templateName: "Chiller checks",
  dueAt: "2027-01-11T17:00:00Z",
};

function planReminders(overrides: Partial<ReminderInput> = {}) {
  return planDueReminders({
    assignments: [assignment],
    sites: [{ id: "site-1", name: "Harbour Street", timeZone: "Europe/London" }],
    runs: {},
    clockOffsetMs: 0,
    nowMs: Date.parse(NOW),
    ...overrides,
  });
}

test("reminds one hour before the due time", () => {
  expect(planReminders()).toMatchObject([
    {
      title: "Due in 1 hour: Chiller checks",
      data: { kind: "assignment_due", targetId: "assignment-1" },
      deviceTimeMs: Date.parse("2027-01-11T16:00:00Z"),
    },
  ]);
});

test("corrects for a device clock that is ten minutes fast", () => {
  const [reminder] = planReminders({ clockOffsetMs: -10 * 60_000 });

  expect(reminder?.deviceTimeMs).toBe(Date.parse("2027-01-11T16:10:00Z"));
});

test.each([
  ["completed", { completedAt: NOW }],
  ["cancelled", { cancelledAt: NOW }],
  ["due within the hour", { dueAt: "2027-01-11T08:30:00Z" }],
])("skips an assignment that is %s", (_state, overrides) => {
  expect(planReminders({ assignments: [{ ...assignment, ...overrides }] })).toEqual([]);
});

test("skips an assignment that was submitted offline", () => {
  const runs = { [assignment.id]: { submission: { id: "submission-1", completedAt: NOW } } };

  expect(planReminders({ runs })).toEqual([]);
});

test("drops the latest assignment when there is one too many", () => {
  const latest = { ...assignment, id: "latest", dueAt: "2027-01-20T17:00:00Z" };
  const earlier = Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => ({
    ...assignment,
    id: `earlier-${index}`,
  }));

  const reminders = planReminders({ assignments: [latest, ...earlier] });

  expect(reminders.map(({ id }) => id)).toEqual(earlier.map(({ id }) => id));
});
