import { z } from "zod";

import { zCancellationInput, zReassignmentInput } from "@/api";

export type ChangeKind = "reassign" | "cancel";

export interface AssignmentChange {
  /** Ignored by a cancellation. */
  assigneeId: string;
  reason: string;
}

export const CHANGE_KINDS: readonly ChangeKind[] = ["reassign", "cancel"];

export const CHANGE_SCHEMAS: Record<ChangeKind, z.ZodType<AssignmentChange, AssignmentChange>> = {
  reassign: zReassignmentInput.required(),
  cancel: zCancellationInput.extend({ assigneeId: z.string() }),
};

/** The server's limit for the end of a range. */
export const MAX_RANGE_DAYS_AHEAD = 90;

export const CHANGE_ERROR_MESSAGES = {
  assignee_not_assignable: "Choose someone who works at every site affected",
  assignee_already_assigned: "This person already has this checklist at that time",
  assignment_completed: "This has already been completed.",
  assignment_cancelled: "This has already been cancelled or reassigned.",
  assignment_missed: "Its time window has closed, so it can't be reassigned.",
  end_before_start: "The last day can't be before the first day.",
  range_too_far_ahead: `Choose a last day within the next ${MAX_RANGE_DAYS_AHEAD} days.`,
};
