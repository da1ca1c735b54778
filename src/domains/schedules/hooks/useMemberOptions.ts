import { useMemo } from "react";

import type { MemberOption } from "@/api";
import type { Option } from "@/components";
import { ROLE_LABELS, useWorkspaceState } from "@/domains/session";
import { joinDetails } from "@/utils/text";

import { formatList } from "../descriptions";

const MAX_NAMED_SITE_COUNT = 2;

/** Returns `members` for a picker, where they can be searched by name, role and site. */
export function useMemberOptions(members: readonly MemberOption[] | undefined): Option[] {
  const sites = useWorkspaceState((state) => state.workingSet.sites);
  return useMemo(() => {
    const siteNamesById = new Map(sites.map(({ id, name }) => [id, name]));
    return (members ?? []).map(({ id, name, role, siteIds }) => {
      const siteNames = siteIds.flatMap((siteId) => siteNamesById.get(siteId) ?? []);
      const siteSummary =
        role === "admin" ? "All sites" : formatList(siteNames, MAX_NAMED_SITE_COUNT);
      return {
        value: id,
        label: name,
        description: joinDetails([ROLE_LABELS[role], siteSummary]),
        keywords: siteNames.slice(MAX_NAMED_SITE_COUNT).join(" "),
      };
    });
  }, [members, sites]);
}
