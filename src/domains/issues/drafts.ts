import { z } from "zod";

import { zCommentInput, zIssueInput } from "@/api";

export const REPORT_DRAFT_NAME = "issueDrafts/report";

export const reportFormSchema = zIssueInput.omit({ id: true, createdAt: true });
export type ReportForm = z.infer<typeof reportFormSchema>;

export const commentFormSchema = zCommentInput.pick({ text: true, photos: true });
export type CommentForm = z.infer<typeof commentFormSchema>;

// A draft holds whatever was typed, valid or not.
export const reportDraftSchema = reportFormSchema.extend({
  siteId: z.string(),
  title: z.string(),
  description: z.string(),
});
export const commentDraftSchema = commentFormSchema.extend({ text: z.string() });

export function hasReportContent({ title, description, photos }: ReportForm): boolean {
  return title.trim() !== "" || description.trim() !== "" || photos.length > 0;
}

/** Returns the first of `candidateIds` that is one of `siteIds`, or else the only site, if any. */
export function chooseSiteId(
  siteIds: readonly string[],
  candidateIds: readonly (string | undefined)[]
): string {
  const onlySiteId = siteIds.length === 1 ? siteIds[0] : undefined;
  return candidateIds.find((id) => id !== undefined && siteIds.includes(id)) ?? onlySiteId ?? "";
}
