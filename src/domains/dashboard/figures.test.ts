import type { DashboardMetrics, PeriodFigures } from "@/api";

import { describeChange, formatRate, hasFigures, listTrendPoints } from "./figures";

test.each([
  [942, 921, "+2.1 pts"],
  [875, 889, "−1.4 pts"],
  [500, 500, "No change"],
  [500, undefined, undefined],
])("the change to %s tenths from %s reads %s", (currentTenths, previousTenths, expectedLabel) => {
  expect(describeChange(currentTenths, previousTenths)?.label).toBe(expectedLabel);
});

test("a rate with nothing due is a dash, not zero", () => {
  expect(formatRate(undefined)).toBe("—");
});

test.each([
  [0, false],
  [1, true],
])("an idle period with %i open non-conformities has figures: %s", (count, expected) => {
  const metrics = {
    current: { dueCount: 0, scoredCount: 0, passedCount: 0, failedCount: 0 },
    mostFailedSteps: [] as DashboardMetrics["mostFailedSteps"],
    openNonConformities: [{ age: "days_over_30", count }],
  } as DashboardMetrics;

  expect(hasFigures(metrics)).toBe(expected);
});

test("a trend skips an empty period but keeps a rate of zero", () => {
  const trend = [
    { from: "2027-01-08" },
    { from: "2027-01-09", completionRateTenths: 0 },
  ] as PeriodFigures[];

  expect(listTrendPoints({ trend, trendInterval: "day" }, "completionRateTenths")).toEqual([
    { label: "9 Jan", value: 0 },
  ]);
});
