import { zStepType } from "@/api";

import type { Showcase, Viewer } from "./showcase";

export interface SheetRequest {
  /** A part of the request's path. */
  path: string;
  /** False for a list that always has the viewer or their organisation. */
  canBeEmpty: boolean;
}

export interface ScreenEntry {
  name: string;
  /** Signed out without one. */
  viewer?: Viewer;
  /** `{name}` stands for the showcase's record or step of that name. */
  path: string;
  /** For each sheet, the start of the name of each button to press, in order. */
  sheets?: Record<string, string[]>;
  /** The request of each sheet that loads data of its own. */
  sheetRequests?: Record<string, SheetRequest>;
  /** Lists records, so a new organisation sees its empty state. */
  hasEmptyState?: boolean;
}

const TEMPLATES_REQUEST: SheetRequest = { path: "/history/templates", canBeEmpty: true };
const MEMBERS_REQUEST: SheetRequest = { path: "/member-options", canBeEmpty: false };

const STEP_SHEETS: Record<string, ScreenEntry["sheets"]> = {
  passfail: { overview: ["Overview"], viewer: ["Photo 1 of 1"], camera: ["Add photo"] },
  signature: { signature: ["Add signature"] },
};

const SIGN_IN_SCREENS: ScreenEntry[] = [
  { name: "welcome", path: "/welcome" },
  { name: "sign-in", path: "/sign-in" },
  { name: "not-found", path: "/no-such-screen" },
  { name: "join", viewer: "newcomer", path: "/join" },
  { name: "accept-invite", viewer: "newcomer", path: "/invite" },
  { name: "new-organisation", viewer: "newcomer", path: "/new-organisation" },
];

const RUN_SCREENS: ScreenEntry[] = [
  { name: "home", path: "/", hasEmptyState: true },
  { name: "start-checklist", path: "/runs/start", hasEmptyState: true },
  ...zStepType.options.map((type) => ({
    name: `run-${type}`,
    path: `/runs/{startedRun}?stepId={${type}}`,
    sheets: STEP_SHEETS[type],
  })),
  { name: "training", path: "/runs/training?versionId={version}&stepId={passfail}" },
];

const WORKER_SCREENS: ScreenEntry[] = [
  { name: "actions", path: "/actions", hasEmptyState: true },
  { name: "report-issue", path: "/issues/new", sheets: { site: ["Site:"] } },
  {
    name: "history",
    path: "/history",
    hasEmptyState: true,
    sheets: { site: ["Site"], checklist: ["Checklist"], person: ["Person"], dates: ["Dates"] },
    sheetRequests: {
      checklist: TEMPLATES_REQUEST,
      person: { path: "/history/members", canBeEmpty: false },
    },
  },
  { name: "run-changes", path: "/runs/{completedRun}/changes" },
  { name: "issue-changes", path: "/issues/{issue}/changes" },
  { name: "sync", path: "/account/sync" },
  {
    name: "settings",
    path: "/account/settings",
    sheets: { name: ["Name"], organisations: ["Switch organisation"], "sign-out": ["Sign out"] },
    sheetRequests: { organisations: { path: "/account", canBeEmpty: false } },
  },
];

const OVERSIGHT_SCREENS: ScreenEntry[] = [
  { name: "live", path: "/live", hasEmptyState: true },
  { name: "issues", path: "/triage", hasEmptyState: true },
  {
    name: "issue",
    path: "/issues/{issue}",
    sheets: {
      owner: ["Owner:"],
      due: ["Due:"],
      severity: ["Severity:"],
      resolve: ["Mark resolved"],
      repeats: ["Resolve all"],
      comment: ["Add a comment"],
    },
    sheetRequests: { owner: MEMBERS_REQUEST },
  },
  { name: "report", path: "/runs/{completedRun}/report", sheets: { correction: ["Correct "] } },
  { name: "dashboard", path: "/dashboard", hasEmptyState: true, sheets: { dates: ["Custom"] } },
  { name: "drill-down-assignments", path: "/oversight/dashboard/assignments", hasEmptyState: true },
  { name: "drill-down-runs", path: "/oversight/dashboard/runs" },
  { name: "drill-down-issues", path: "/oversight/dashboard/non-conformities" },
  {
    name: "drill-down-failures",
    path: "/oversight/dashboard/failures?templateId={template}&stepId={passfail}&title=Door seals",
  },
  {
    name: "export",
    path: "/oversight/export",
    hasEmptyState: true,
    sheets: { checklists: ["Checklists:"] },
    sheetRequests: { checklists: TEMPLATES_REQUEST },
  },
  { name: "notifications", path: "/account/notifications", hasEmptyState: true },
];

const TEMPLATE_SCREENS: ScreenEntry[] = [
  { name: "templates", path: "/manager/templates", hasEmptyState: true },
  { name: "new-template", path: "/manager/templates/new" },
  { name: "import-procedure", path: "/manager/templates/import" },
  {
    name: "template",
    path: "/manager/templates/{template}",
    sheets: { menu: ["Template actions"], archive: ["Template actions", "Archive"] },
  },
  {
    name: "template-editor",
    path: "/manager/templates/{template}/edit",
    sheets: {
      step: ["Door seals"],
      "step-options": ["Any sign of pests", "More options"],
      "step-menu": ["Step actions"],
      "step-position": ["Step actions", "Move to"],
      "step-condition": ["Any sign of pests", "More options", "Show only if"],
      "remove-training": ["Door seals", "Remove text"],
      "section-menu": ["Section actions"],
      section: ["Section actions", "Edit section"],
    },
  },
  {
    name: "training-coverage",
    path: "/manager/templates/{template}/training",
    sheets: { members: ["Door seals"] },
    sheetRequests: { members: { path: "/training-coverage/", canBeEmpty: true } },
  },
];

const SCHEDULE_SCREENS: ScreenEntry[] = [
  { name: "schedules", path: "/manager/schedules", hasEmptyState: true },
  { name: "new-schedule", path: "/manager/schedules/new", hasEmptyState: true },
  {
    name: "schedule",
    path: "/manager/schedules/{schedule}",
    sheets: { sites: ["Sites:"], pause: ["Pause schedule"], end: ["End schedule"] },
  },
  {
    name: "edit-schedule",
    path: "/manager/schedules/{schedule}/edit",
    sheets: { sites: ["Sites:"], assignees: ["Assignees:"], time: ["Due time:"] },
    sheetRequests: { assignees: MEMBERS_REQUEST },
  },
  {
    name: "assignments",
    path: "/manager/assignments",
    hasEmptyState: true,
    sheets: { person: ["Person"], reassign: ["Reassign"], cancel: ["Cancel work"] },
    sheetRequests: { person: MEMBERS_REQUEST },
  },
  {
    name: "assignment",
    path: "/oversight/assignments/{overdueAssignment}",
    sheets: {
      reassign: ["Reassign"],
      assignee: ["Reassign", "New assignee:"],
      cancel: ["Cancel work"],
    },
    sheetRequests: { assignee: { ...MEMBERS_REQUEST, canBeEmpty: true } },
  },
];

const ADMIN_SCREENS: ScreenEntry[] = [
  { name: "more", path: "/more" },
  { name: "members", path: "/admin/members", hasEmptyState: true },
  {
    name: "member",
    path: "/admin/members/{member}",
    sheets: { role: ["Role:"], deactivate: ["Deactivate member"] },
  },
  { name: "invite-member", path: "/admin/members/invite" },
  {
    name: "pending-invite",
    path: "/admin/members/invites/{invite}",
    sheets: { revoke: ["Revoke invite"] },
  },
  { name: "import-members", path: "/admin/members/import" },
  { name: "sites", path: "/admin/sites", hasEmptyState: true },
  { name: "new-site", path: "/admin/sites/new", sheets: { "time-zone": ["Time zone:"] } },
  { name: "site", path: "/admin/sites/{site}", sheets: { deactivate: ["Deactivate site"] } },
  { name: "import-sites", path: "/admin/sites/import" },
  { name: "organisation", path: "/admin/organisation" },
  { name: "plan", path: "/admin/plan" },
];

function assignViewer(viewer: Viewer, screens: ScreenEntry[]): ScreenEntry[] {
  return screens.map((screen) => ({ ...screen, viewer }));
}

/** Every route, for the screenshots, the accessibility tests and the phone rendering tests. */
export const SCREEN_GROUPS: Record<string, ScreenEntry[]> = {
  "sign-in": SIGN_IN_SCREENS,
  run: assignViewer("worker", RUN_SCREENS),
  worker: assignViewer("worker", WORKER_SCREENS),
  oversight: assignViewer("admin", OVERSIGHT_SCREENS),
  template: assignViewer("admin", TEMPLATE_SCREENS),
  schedule: assignViewer("admin", SCHEDULE_SCREENS),
  admin: assignViewer("admin", ADMIN_SCREENS),
};

export function resolveScreenPath({ path }: ScreenEntry, { ids, steps }: Showcase): string {
  const stepIds = Object.entries(steps).map(([type, step]) => [type, step.id]);
  const values: Record<string, string> = { ...ids, ...Object.fromEntries(stepIds) };
  return path.replace(/{(\w+)}/g, (placeholder, name: string) => values[name] ?? placeholder);
}
