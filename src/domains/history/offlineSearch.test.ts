import type { RunSummary } from "@/api";

import { listCachedItems, searchCachedItems } from "./offlineSearch";

const baseRun = {
  siteTimeZone: "Europe/Berlin",
  performerName: "Alex Morgan",
  completedAt: "2027-01-08T12:00:00Z",
};
const runs = [
  {
    ...baseRun,
    id: "chiller",
    templateName: "Chiller checks",
    siteId: "cologne",
    siteName: "Köln Süd",
  },
  {
    ...baseRun,
    id: "fire",
    templateName: "Fire walk",
    siteId: "mill",
    siteName: "Mill Lane",
    completedAt: "2027-01-08T23:30:00Z",
  },
  { ...baseRun, id: "unfinished", completedAt: undefined },
] as RunSummary[];
const items = listCachedItems([], { runs, issues: [] });

test.each([
  ["lists completed runs, newest first", {}, ["fire", "chiller"]],
  ["ignores case and accents", { search: "KOLN" }, ["chiller"]],
  ["tolerates a wrong letter", { search: "chiler" }, ["chiller"]],
  ["needs every word to match", { search: "alex fire" }, ["fire"]],
  ["filters by site", { sites: ["mill"] }, ["fire"]],
  ["filters by the site's date", { from: "2027-01-09", to: "2027-01-09" }, ["fire"]],
])("the offline search %s", (_name, query, expectedIds) => {
  expect(searchCachedItems(items, query).map(({ id }) => id)).toEqual(expectedIds);
});
