import { useNowMs, useWorkspaceState } from "@/domains/session";
import { getLocalDate } from "@/utils/dates";

const CLOCK_INTERVAL_MS = 60_000;

/** Returns today at the member's easternmost site, so a range up to it has every site's today. */
export function useLatestSiteDate(): string {
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  const sites = useWorkspaceState((state) => state.workingSet.sites);
  const timeZones = [...new Set(sites.map((site) => site.timeZone))];
  return (
    timeZones
      .map((timeZone) => getLocalDate(nowMs, timeZone))
      .sort()
      .at(-1) ?? getLocalDate(nowMs)
  );
}
