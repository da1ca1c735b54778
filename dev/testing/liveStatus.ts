import type { LiveRow, LiveSite } from "@/api";
import { createId } from "@/utils/ids";

/** Returns a site in London with nothing due on 11 January 2027. */
export function buildLiveSite(overrides: Partial<LiveSite> = {}): LiveSite {
  return {
    id: createId(),
    name: "Site A",
    timeZone: "Europe/London",
    date: "2027-01-11",
    needsAttention: false,
    counts: { notStarted: 0, inProgress: 0, completed: 0, overdue: 0 },
    failedRunCount: 0,
    rows: [],
    omittedRowCount: 0,
    ...overrides,
  };
}

/** Returns an unstarted shared assignment, due at 09:00 UTC. */
export function buildLiveRow(overrides: Partial<LiveRow> = {}): LiveRow {
  return {
    id: createId(),
    templateName: "Chiller checks",
    category: "sop",
    stepCount: 18,
    status: "not_started",
    missed: false,
    dueAt: "2027-01-11T09:00:00Z",
    ...overrides,
  };
}
