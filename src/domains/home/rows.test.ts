import type { WorkItem } from "@/domains/assignments";

import { type HomeRow, listTodayRows, listUpcomingRows } from "./rows";

function buildItem(
  templateName: string,
  dueAt: string,
  overrides: Partial<WorkItem> = {}
): WorkItem {
  return {
    id: templateName,
    kind: "assigned",
    status: "not_started",
    siteId: "harbour",
    siteName: "Harbour Street",
    siteTimeZone: "Europe/London",
    templateId: "template",
    templateVersionId: "version",
    templateName,
    category: "sop",
    stepCount: 3,
    dueAt,
    dueDate: dueAt.slice(0, 10),
    isShared: false,
    localRun: undefined,
    summary: undefined,
    ...overrides,
  };
}

function listTitles(rows: HomeRow[]) {
  return rows.map((row) => (row.kind === "heading" ? row.title : row.item.templateName));
}

test("groups today's work by site", () => {
  const rows = listTodayRows([
    buildItem("Yard walk", "2027-01-11T08:00:00Z", { siteId: "north", siteName: "North Depot" }),
    buildItem("Closing", "2027-01-11T21:00:00Z"),
    buildItem("Opening", "2027-01-11T07:00:00Z"),
  ]);

  expect(listTitles(rows)).toEqual([
    "Harbour Street",
    "Opening",
    "Closing",
    "North Depot",
    "Yard walk",
  ]);
});

test("orders a site's work as open today, backlog from its newest, then completed", () => {
  const rows = listTodayRows([
    buildItem("Saturday", "2027-01-09T21:00:00Z", { status: "overdue", isBacklog: true }),
    buildItem("Sunday", "2027-01-10T21:00:00Z", { status: "overdue", isBacklog: true }),
    buildItem("Opening", "2027-01-11T07:00:00Z", { status: "completed" }),
    buildItem("Closing", "2027-01-11T21:00:00Z"),
  ]);

  expect(listTitles(rows)).toEqual(["Harbour Street", "Closing", "Sunday", "Saturday", "Opening"]);
});

test("groups upcoming work by day", () => {
  const items = [
    buildItem("Audit", "2027-01-13T09:00:00Z"),
    buildItem("Opening", "2027-01-12T07:00:00Z"),
  ];

  expect(listTitles(listUpcomingRows(items, "2027-01-11"))).toEqual([
    "Tomorrow",
    "Opening",
    "Wed 13 Jan",
    "Audit",
  ]);
});
