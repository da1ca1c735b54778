import * as api from "@/api";
import { createId } from "@/utils/ids";

import type { TestMember } from "./testOrganisation";

export interface TestAnswer {
  step: Pick<api.Step, "id">;
  value?: string;
  na?: boolean;
  note?: string;
}

export interface UnscheduledTarget {
  siteId: string;
  templateVersionId: string;
}

/** Pushes `answers` as `member` at the server's time, leaving the run in progress. */
export function pushStartedRun(
  member: TestMember,
  target: api.Assignment | UnscheduledTarget,
  answers: TestAnswer[]
): Promise<api.Run> {
  return pushRun(member, target, answers, { isSubmitted: false });
}

/** Pushes `answers` as `member` at the server's time, and submits the run. */
export function pushCompletedRun(
  member: TestMember,
  target: api.Assignment | UnscheduledTarget,
  answers: TestAnswer[]
): Promise<api.Run> {
  return pushRun(member, target, answers, { isSubmitted: true });
}

export async function fetchRun({ client }: TestMember, runId: string): Promise<api.Run> {
  return (await api.getRun({ client, path: { id: runId } })).data;
}

async function pushRun(
  member: TestMember,
  target: api.Assignment | UnscheduledTarget,
  answers: TestAnswer[],
  { isSubmitted }: { isSubmitted: boolean }
): Promise<api.Run> {
  const { client } = member;
  const { serverTime } = (await api.pullWorkingSet({ client })).data;
  const assignmentId = "id" in target ? target.id : undefined;
  const run: api.RunInput = {
    id: assignmentId ?? createId(),
    assignmentId,
    siteId: target.siteId,
    templateVersionId: target.templateVersionId,
    startedAt: serverTime,
    answers: answers.map(({ step, value = "", na = false, note = "" }) => ({
      id: createId(),
      stepId: step.id,
      value,
      na,
      note,
      answeredAt: serverTime,
    })),
    photos: [],
    submission: isSubmitted ? { id: createId(), completedAt: serverTime } : undefined,
  };
  const body = { deviceTime: serverTime, clockOffsetMs: 0, items: [{ run }] };
  const [result] = (await api.pushItems({ client, body })).data.results;
  if (result?.status !== "applied") {
    throw new Error(`push of run ${run.id} returned ${JSON.stringify(result)}`);
  }
  return fetchRun(member, run.id);
}
