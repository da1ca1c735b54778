import type { LiveRow, LiveSite } from "@/api";

export type LiveListItem = { key: string; site: LiveSite; isLastOfSite: boolean } & (
  { kind: "site"; isExpanded: boolean } | { kind: "row"; row: LiveRow } | { kind: "omittedRows" }
);

/**
 * Flattens `sites` and the rows of the expanded ones, so that rows are virtualised too. The first
 * site is expanded unless `expansionBySiteId` says otherwise.
 */
export function buildListItems(
  sites: readonly LiveSite[],
  expansionBySiteId: Readonly<Record<string, boolean>>
): LiveListItem[] {
  // A site whose rank changes between two page requests is on both pages.
  const uniqueSites = [...new Map(sites.map((site) => [site.id, site])).values()];
  return uniqueSites.flatMap((site, index): LiveListItem[] => {
    const isExpanded = site.rows.length > 0 && (expansionBySiteId[site.id] ?? index === 0);
    return [
      { kind: "site", key: site.id, site, isExpanded, isLastOfSite: !isExpanded },
      ...(isExpanded ? buildRowItems(site) : []),
    ];
  });
}

function buildRowItems(site: LiveSite): LiveListItem[] {
  const hasOmittedRows = site.omittedRowCount > 0;
  const items = site.rows.map((row, index): LiveListItem => {
    const isLastOfSite = !hasOmittedRows && index === site.rows.length - 1;
    return { kind: "row", key: row.id, site, row, isLastOfSite };
  });
  if (hasOmittedRows) {
    items.push({ kind: "omittedRows", key: `${site.id}/omitted`, site, isLastOfSite: true });
  }
  return items;
}
