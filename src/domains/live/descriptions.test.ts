import { buildLiveRow, buildLiveSite } from "@dev/testing/liveStatus";

import { describeRow, describeSiteProgress, getRowPath, getSiteChip } from "./descriptions";

const STARTED_RUN = {
  performerName: "Alex Morgan",
  startedAt: "2027-01-11T08:30:00Z",
  answeredCount: 7,
  nonConformityCount: 0,
};

test("marks a run completed after its due time as late", () => {
  const row = buildLiveRow({ run: { ...STARTED_RUN, completedAt: "2027-01-11T09:00:01Z" } });

  expect(describeRow(row, "Europe/London").details).toContain("Late");
});

test("marks a run without a due time as unscheduled", () => {
  const row = buildLiveRow({ dueAt: undefined, run: STARTED_RUN });

  expect(describeRow(row, "Europe/London")).toEqual({
    title: "Chiller checks · 7\u00A0of\u00A018",
    details: "Alex Morgan · Unscheduled",
  });
});

test("counts unscheduled runs apart from a site's assignments", () => {
  const site = buildLiveSite({ rows: [buildLiveRow({ dueAt: undefined, run: STARTED_RUN })] });

  expect(describeSiteProgress(site, site.date)).toBe("Nothing due today · 1 unscheduled");
});

test("shows the site's date when it differs from the device's", () => {
  expect(describeSiteProgress(buildLiveSite(), "2027-01-10")).toContain("Mon 11 Jan there");
});

test("shows a failed run on a site that has completed everything", () => {
  const counts = { notStarted: 0, inProgress: 0, completed: 2, overdue: 0 };

  expect(getSiteChip(buildLiveSite({ counts, failedRunCount: 1 }))?.label).toBe("1 failed");
});

test("opens the assignment of started work that is overdue", () => {
  const row = buildLiveRow({ status: "overdue", run: STARTED_RUN });

  expect(getRowPath(row)).toBe(`/oversight/assignments/${row.id}`);
});
