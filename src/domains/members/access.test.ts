import { describeSites } from "./access";

test("gives an executive all sites, whichever are listed", () => {
  expect(describeSites({ role: "executive", siteIds: ["1"], siteNames: ["Mill Lane"] })).toBe(
    "All sites"
  );
});

test("says when a worker has no site", () => {
  expect(describeSites({ role: "worker", siteIds: [], siteNames: [] })).toBe("No sites");
});

test("counts the sites whose names the server left out", () => {
  const siteIds = ["1", "2", "3", "4", "5"];
  const siteNames = ["Harbour Street", "Mill Lane", "North Depot"];

  expect(describeSites({ role: "manager", siteIds, siteNames })).toBe("Harbour Street + 4 more");
});
