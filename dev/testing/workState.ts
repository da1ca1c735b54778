import type { Assignment, Profile, Site } from "@/api";
import type { LocalRun, WorkspaceState } from "@/sync";
import { createEmptyWorkingSet } from "@/sync/state";

type WorkState = Pick<WorkspaceState, "workingSet" | "runs" | "serverRuns">;

/** The ID of the assignment and of the run that `buildWorkState` builds. */
export const WORK_ID = "work";

const PROFILE: Profile = {
  memberId: "member",
  name: "Alex Morgan",
  role: "worker",
  organisationId: "organisation",
  organisationName: "Fernhill Foods",
};

const HEADER = {
  id: WORK_ID,
  siteId: "site",
  templateId: "template",
  templateVersionId: "version",
  templateName: "Chiller checks",
  category: "sop",
  stepCount: 3,
} as const;

export interface WorkStateOptions {
  /** By default due at 17:00 UTC on 11 January 2027. */
  assignment?: Partial<Assignment>;
  localRun?: Partial<LocalRun>;
  timeZone?: string;
}

/** Returns the state of a phone that holds at most one assignment and one local run. */
export function buildWorkState(options: WorkStateOptions): WorkState {
  const { assignment, localRun, timeZone = "Europe/London" } = options;
  const site: Site = { id: HEADER.siteId, name: "Site A", code: "A", timeZone, active: true };
  const defaultAssignment = { ...HEADER, dueAt: "2027-01-11T17:00:00Z", dueDate: "2027-01-11" };
  const defaultRun = {
    ...HEADER,
    siteName: site.name,
    siteTimeZone: timeZone,
    startedAt: "2027-01-11T07:00:00Z",
    pending: false,
  };
  return {
    workingSet: {
      ...createEmptyWorkingSet(PROFILE),
      sites: [site],
      assignments: assignment ? [{ ...defaultAssignment, ...assignment }] : [],
    },
    runs: localRun ? { [WORK_ID]: { ...defaultRun, ...localRun } } : {},
    serverRuns: {},
  };
}
