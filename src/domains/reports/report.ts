import type { Answer, Correction, Profile, RunFlag, Step, TemplateVersion } from "@/api";
import {
  evaluateRun,
  type Evaluation,
  type Outcome,
  type StepResponse,
  type StepResult,
} from "@/scoring";
import type { PhotoView, RunHeader, RunView } from "@/sync";
import { groupBy } from "@/utils/collections";
import { getLocalDate } from "@/utils/dates";

export type OutcomeCounts = Record<Outcome, number>;
export type RunResult = Pick<Evaluation, "scoreTenths" | "verdict">;
export type SyncState = "synced" | "pending" | "rejected" | "photo_missing";

export interface ReportStep extends StepResult {
  /** The step's position among the visible steps, from 1. */
  number: number;
  answer: Answer | undefined;
  photos: PhotoView[];
  signature: PhotoView | undefined;
  /** The step's newest correction. */
  correction: Correction | undefined;
}

export interface ReportSection {
  id: string;
  title: string;
  steps: ReportStep[];
  counts: OutcomeCounts;
}

export interface ReportCorrection extends Correction {
  step: Step;
  original: StepResponse | undefined;
  /** A later correction of the same step exists. */
  isSuperseded: boolean;
}

/** What the Report screen and its PDF show. Scores and answers are the originals. */
export interface Report extends RunHeader, RunResult {
  organisationName: string;
  templateVersion: number;
  passMarkTenths: number | undefined;
  performerName: string;
  /** Someone other than the performer gave an answer, so each answer names its author. */
  isShared: boolean;
  startedAt: string;
  /** In the site's zone. */
  startDate: string;
  completedAt: string | undefined;
  receivedAt: string | undefined;
  isLate: boolean;
  flags: RunFlag[];
  digest: string | undefined;
  counts: OutcomeCounts;
  steps: ReportStep[];
  sections: ReportSection[];
  nonConformities: ReportStep[];
  corrections: ReportCorrection[];
  /** Undefined without corrections. */
  correctedResult: RunResult | undefined;
}

/** Returns undefined for an assignment whose run is neither on the phone nor downloaded. */
export function buildReport(
  view: RunView,
  version: TemplateVersion,
  profile: Profile
): Report | undefined {
  const { header, localRun, serverRun } = view;
  const summary = serverRun?.summary;
  const startedAt = (summary ?? localRun)?.startedAt;
  if (!startedAt) return undefined;

  const { content } = version;
  const evaluation = evaluateRun(content, view.answers);
  const { scoreTenths, verdict } = summary?.completedAt ? summary : evaluation;
  const completedAt = summary?.completedAt ?? localRun?.submission?.completedAt;
  const isSubmittedLocally = localRun?.submission && !summary?.completedAt;
  const { performerId, performerName } =
    summary && !isSubmittedLocally
      ? summary
      : { performerId: profile.memberId, performerName: profile.name };
  const steps = buildSteps(view, evaluation);
  const corrections = buildCorrections(view, version);
  const correctedResponses = { ...view.answers, ...indexByStepId(corrections) };

  return {
    ...header,
    organisationName: profile.organisationName,
    templateVersion: version.version,
    passMarkTenths: content.passMarkTenths,
    scoreTenths,
    verdict,
    performerName,
    isShared: steps.some(({ answer }) => answer && answer.authorId !== performerId),
    startedAt,
    startDate: getLocalDate(startedAt, header.siteTimeZone),
    completedAt,
    receivedAt: summary?.receivedAt,
    isLate: Boolean(
      completedAt && header.dueAt && Date.parse(completedAt) > Date.parse(header.dueAt)
    ),
    flags: summary?.flags ?? [],
    digest: summary?.digest,
    counts: countOutcomes(steps),
    steps,
    sections: [...groupBy(steps, ({ section }) => section)].map(
      ([{ id, title }, sectionSteps]) => ({
        id,
        // The only section of a template may have no title.
        title: title || content.name,
        steps: sectionSteps,
        counts: countOutcomes(sectionSteps),
      })
    ),
    nonConformities: steps.filter(({ outcome }) => outcome === "fail"),
    corrections,
    correctedResult: corrections.length > 0 ? evaluateRun(content, correctedResponses) : undefined,
  };
}

function buildSteps(view: RunView, evaluation: Evaluation): ReportStep[] {
  const photosByStepId = groupBy(view.photos, ({ stepId }) => stepId);
  const corrections = indexByStepId(view.serverRun?.corrections ?? []);
  return evaluation.steps.map((result, index) => {
    const photos = photosByStepId.get(result.step.id) ?? [];
    const answer = view.answers[result.step.id];
    return {
      ...result,
      number: index + 1,
      answer,
      photos: photos.filter(({ source }) => source !== "signature"),
      signature: result.outcome === "recorded" ? findSignature(photos, answer) : undefined,
      correction: corrections[result.step.id],
    };
  });
}

/** Prefers the image from the answer's author, who has none if they only added a note. */
function findSignature(photos: PhotoView[], answer: Answer | undefined): PhotoView | undefined {
  const signatures = photos.filter(({ source }) => source === "signature");
  const authorSignatures = signatures.filter(({ authorId }) => authorId === answer?.authorId);
  return authorSignatures.at(-1) ?? signatures.at(-1);
}

function buildCorrections(view: RunView, { content }: TemplateVersion): ReportCorrection[] {
  const corrections = view.serverRun?.corrections ?? [];
  const newestCorrections = indexByStepId(corrections);
  const steps = content.sections.flatMap((section) => section.steps);
  return corrections.flatMap((correction) => {
    const step = steps.find(({ id }) => id === correction.stepId);
    if (!step) return [];
    const isSuperseded = newestCorrections[step.id] !== correction;
    return { ...correction, step, original: view.answers[step.id], isSuperseded };
  });
}

/** Keeps the last of each step's `corrections`. */
function indexByStepId(corrections: Correction[]): Record<string, Correction> {
  return Object.fromEntries(corrections.map((correction) => [correction.stepId, correction]));
}

function countOutcomes(steps: StepResult[]): OutcomeCounts {
  const counts = { pass: 0, fail: 0, na: 0, recorded: 0, unanswered: 0 };
  for (const { outcome } of steps) counts[outcome] += 1;
  return counts;
}
