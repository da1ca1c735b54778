import { describeEntry, describeEntryTime, describeFieldChange } from "./changeSentences";

test("an entry without an actor is attributed to Roundmark", () => {
  expect(describeEntry({ kind: "assignment_overdue" })).toBe(
    "Roundmark marked the assignment overdue"
  );
});

test.each([
  [{ to: "Jo Patel" }, "Owner: Jo Patel"],
  [{ from: "Jo Patel", to: "Sam Reid" }, "Owner changed from “Jo Patel” to “Sam Reid”"],
  [{ from: "Jo Patel" }, "Owner “Jo Patel” was removed"],
])("the change %j reads as a sentence", (change, expectedText) => {
  expect(describeFieldChange({ field: "owner", ...change })).toBe(expectedText);
});

test.each([
  ["2027-01-11T08:50:04Z", "11 Jan 2027, 08:50"],
  ["2027-01-11T11:00:00Z", "11 Jan 2027, 08:50 · received 11 Jan 2027, 11:00"],
])("work done at 08:50 and received at %s reads %s", (receivedAt, expectedText) => {
  expect(
    describeEntryTime({ occurredAt: "2027-01-11T08:50:00Z", receivedAt }, "Europe/London")
  ).toBe(expectedText);
});
