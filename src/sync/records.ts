import { z } from "zod";

import { zAnswerEdit, zPhotoInput, zPushItem, zRunSummary, zSubmission } from "@/api";

/** What identifies a run before the server knows it. */
export const runHeaderSchema = zRunSummary.pick({
  id: true,
  assignmentId: true,
  siteId: true,
  siteName: true,
  siteTimeZone: true,
  templateId: true,
  templateVersionId: true,
  templateName: true,
  category: true,
  stepCount: true,
  dueAt: true,
});

const syncFields = {
  /** The server has not acknowledged the record yet. The pending records are the sync queue. */
  pending: z.boolean(),
  /** The code with which the server refused the record. It is not sent again until retried. */
  rejectionCode: z.string().optional(),
};

/** The schemas of the work done on this phone, by table. */
export const recordSchemas = {
  /** `pending` refers to the submission; each answer and photo has its own flag. */
  runs: runHeaderSchema.extend({
    ...syncFields,
    startedAt: z.iso.datetime({ offset: true }),
    submission: zSubmission.optional(),
    discarded: z.boolean().optional(),
  }),
  /** The newest edit of one answer. `id` is `<runId>/<stepId>`. */
  answers: z.object({
    id: z.string(),
    runId: z.string(),
    edit: zAnswerEdit,
    pending: z.boolean(),
    /** The edit was queued again because the server seemed to have lost it. */
    wasRequeued: z.boolean().optional(),
  }),
  /** `pending` refers to the photo's record, `uploadState` to its bytes. */
  photos: z.object({
    ...syncFields,
    id: z.string(),
    /** The ID of the run or action that carries the photo's record. */
    ownerId: z.string(),
    input: zPhotoInput,
    uploadState: z.enum(["pending", "uploaded", "failed"]),
    uploadFailureCount: z.int().optional(),
  }),
  /** A reported issue, a comment, a status change or a training read. */
  actions: z.object({
    ...syncFields,
    id: z.string(),
    createdAt: z.iso.datetime(),
    item: zPushItem.omit({ run: true }),
  }),
};

export type TableName = keyof typeof recordSchemas;
export type RecordOf<Table extends TableName> = z.infer<(typeof recordSchemas)[Table]>;
export type RunHeader = z.infer<typeof runHeaderSchema>;
export type LocalRun = RecordOf<"runs">;
export type LocalAnswer = RecordOf<"answers">;
export type LocalPhoto = RecordOf<"photos">;
export type LocalAction = RecordOf<"actions">;

export type Records = { [Table in TableName]?: RecordOf<Table>[] };

export interface RecordChanges {
  save?: Records;
  remove?: Records;
}
