import type { Assignment, TemplateContent } from "@/api";

import { isUploadedFile, listSteps } from "./trainingItems";

/** Returns the template versions of the unfinished assignments, the one due first at the start. */
export function listUpcomingVersionIds(
  assignments: Pick<Assignment, "completedAt" | "cancelledAt" | "dueAt" | "templateVersionId">[]
): string[] {
  const versionIds = assignments
    .filter(({ completedAt, cancelledAt }) => !completedAt && !cancelledAt)
    .sort((left, right) => Date.parse(left.dueAt) - Date.parse(right.dueAt))
    .map((assignment) => assignment.templateVersionId);
  return [...new Set(versionIds)];
}

/** Returns the uploaded training files of `contents`. Videos are large, so they come last. */
export function listPrefetchUrls(contents: TemplateContent[], includeVideos: boolean): string[] {
  const items = contents.flatMap(listSteps).flatMap((step) => step.training ?? []);
  const videos = includeVideos ? items.filter(({ kind }) => kind === "video") : [];
  const mediaUrls = [...items.filter(({ kind }) => kind !== "video"), ...videos]
    .flatMap((item) => item.mediaUrl ?? [])
    .filter(isUploadedFile);
  return [...new Set(mediaUrls)];
}
