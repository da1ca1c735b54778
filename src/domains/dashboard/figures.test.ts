import type { PeriodFigures } from "@/api";

import { describeChange, formatRate, listTrendPoints } from "./figures";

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

test("a trend skips an empty period but keeps a rate of zero", () => {
  const trend = [
    { from: "2027-01-08" },
    { from: "2027-01-09", completionRateTenths: 0 },
  ] as PeriodFigures[];

  expect(listTrendPoints({ trend, trendInterval: "day" }, "completionRateTenths")).toEqual([
    { label: "9 Jan", value: 0 },
  ]);
});
