import type {
  Answer,
  Correction,
  Profile,
  Run,
  RunSummary,
  Step,
  TemplateContent,
  TemplateVersion,
} from "@/api";
import type { PhotoView, RunHeader, RunView } from "@/sync";
import { createId } from "@/utils/ids";

const STARTED_AT = "2027-01-09T09:31:00Z";
const COMPLETED_AT = "2027-01-09T09:44:00Z";

export const PROFILE: Profile = {
  memberId: createId(),
  name: "Alex Morgan",
  role: "worker",
  organisationId: createId(),
  organisationName: "Fernhill Foods",
};

export function buildVersion(content: TemplateContent): TemplateVersion {
  return { id: createId(), templateId: createId(), version: 3, publishedAt: STARTED_AT, content };
}

export function buildAnswer(step: Step, value: string, overrides: Partial<Answer> = {}): Answer {
  const author = { authorId: PROFILE.memberId, authorName: PROFILE.name };
  return {
    id: createId(),
    stepId: step.id,
    value,
    na: false,
    note: "",
    answeredAt: STARTED_AT,
    ...author,
    ...overrides,
  };
}

export function buildPhoto(step: Step, overrides: Partial<PhotoView> = {}): PhotoView {
  return {
    id: createId(),
    stepId: step.id,
    authorId: PROFILE.memberId,
    source: "camera",
    width: 1600,
    height: 1200,
    takenAt: STARTED_AT,
    uploadState: "pending",
    ...overrides,
  };
}

export function buildCorrection(step: Step, value: string, reason = "Typing error"): Correction {
  return {
    id: createId(),
    stepId: step.id,
    value,
    na: false,
    reason,
    authorName: "Sam Reid",
    createdAt: COMPLETED_AT,
  };
}

/** Returns a run in Berlin, from 10:31 to 10:44, that was submitted offline. */
export function buildSubmittedView(
  answers: Answer[],
  photos: PhotoView[] = [],
  headerOverrides: Partial<RunHeader> = {}
): RunView {
  const header: RunHeader = {
    id: createId(),
    siteId: createId(),
    siteName: "Köln Süd",
    siteTimeZone: "Europe/Berlin",
    templateId: createId(),
    templateVersionId: createId(),
    templateName: "Chiller checks",
    category: "sop",
    stepCount: answers.length,
    ...headerOverrides,
  };
  const submission = { id: createId(), completedAt: COMPLETED_AT };
  return {
    header,
    answers: Object.fromEntries(answers.map((answer) => [answer.stepId, answer])),
    photos,
    isCompleted: true,
    localRun: { ...header, startedAt: STARTED_AT, submission, pending: true },
    serverRun: undefined,
  };
}

/** Returns `view` with the server's completed copy. */
export function addServerRun(
  view: RunView,
  { corrections = [], ...overrides }: Partial<RunSummary & Pick<Run, "corrections">> = {}
): RunView {
  const answers = Object.values(view.answers);
  const summary: RunSummary = {
    ...view.header,
    revision: 1,
    performerId: PROFILE.memberId,
    performerName: PROFILE.name,
    startedAt: STARTED_AT,
    completedAt: COMPLETED_AT,
    submissionId: view.localRun?.submission?.id,
    answeredCount: answers.length,
    nonConformityCount: 0,
    flags: [],
    ...overrides,
  };
  return { ...view, serverRun: { summary, answers, photos: view.photos, corrections } };
}
