import { buildLiveRow, buildLiveSite } from "@dev/testing/liveStatus";

import { buildListItems } from "./listItems";

test("expands only the first site by default", () => {
  const sites = [
    buildLiveSite({ rows: [buildLiveRow()] }),
    buildLiveSite({ rows: [buildLiveRow()] }),
  ];

  expect(buildListItems(sites, {}).map(({ kind }) => kind)).toEqual(["site", "row", "site"]);
});

test("applies the user's expansion over the default", () => {
  const firstSite = buildLiveSite({ rows: [buildLiveRow()] });
  const secondSite = buildLiveSite({ rows: [buildLiveRow()] });

  const items = buildListItems([firstSite, secondSite], {
    [firstSite.id]: false,
    [secondSite.id]: true,
  });

  expect(items.map(({ kind }) => kind)).toEqual(["site", "site", "row"]);
});

test("ends a site that has omitted rows with an item for them", () => {
  const site = buildLiveSite({ rows: [buildLiveRow()], omittedRowCount: 3 });

  expect(buildListItems([site], {})).toMatchObject([
    { kind: "site", isLastOfSite: false },
    { kind: "row", isLastOfSite: false },
    { kind: "omittedRows", isLastOfSite: true },
  ]);
});

test("lists a site once when two pages hold it", () => {
  const site = buildLiveSite();

  expect(buildListItems([site, site], {})).toHaveLength(1);
});
