import { buildContent, buildStep } from "@dev/testing/builders";

import type { TrainingItem } from "@/api";
import { createId } from "@/utils/ids";

import { listPrefetchUrls, listUpcomingVersionIds } from "./prefetchPlan";

function buildItem(kind: TrainingItem["kind"], mediaUrl = `/media/${createId()}`) {
  return { id: createId(), kind, mediaUrl };
}

test("lists each upcoming version once, by due time", () => {
  const versionIds = listUpcomingVersionIds([
    { templateVersionId: "weekly", dueAt: "2027-01-15T09:00:00Z" },
    { templateVersionId: "daily", dueAt: "2027-01-12T09:00:00Z" },
    { templateVersionId: "daily", dueAt: "2027-01-11T09:00:00Z" },
  ]);

  expect(versionIds).toEqual(["daily", "weekly"]);
});

test.each(["completedAt", "cancelledAt"])("leaves out an assignment with %s", (field) => {
  const dueAt = "2027-01-11T09:00:00Z";

  expect(listUpcomingVersionIds([{ templateVersionId: "daily", dueAt, [field]: dueAt }])).toEqual(
    []
  );
});

test("fetches videos after the smaller files", () => {
  const [video, image] = [buildItem("video"), buildItem("image")];
  const content = buildContent([buildStep({ training: [video, image] })]);

  expect(listPrefetchUrls([content], true)).toEqual([image.mediaUrl, video.mediaUrl]);
});

test("never fetches a web link", () => {
  const link = buildItem("link", `https://example.com/media/${createId()}`);

  expect(listPrefetchUrls([buildContent([buildStep({ training: [link] })])], true)).toEqual([]);
});
