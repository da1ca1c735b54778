import type { ReactNode } from "react";

import type { TrainingItem } from "@/api";

import { isUploadedFile } from "../trainingItems";
import { TrainingDocument } from "./TrainingDocument";
import { TrainingImage } from "./TrainingImage";
import { TrainingVideo } from "./TrainingVideo";
import { TrainingWebLink } from "./TrainingWebLink";

/** The image, video, document or link of `item`. A text item has none. */
export function TrainingMedia({
  item: { kind, mediaUrl, body },
}: {
  item: TrainingItem;
}): ReactNode {
  if (!mediaUrl || kind === "text") return null;
  if (!isUploadedFile(mediaUrl)) return <TrainingWebLink address={mediaUrl} title={body} />;
  if (kind === "image") return <TrainingImage mediaUrl={mediaUrl} caption={body} />;
  if (kind === "video") return <TrainingVideo mediaUrl={mediaUrl} caption={body} />;
  return <TrainingDocument mediaUrl={mediaUrl} title={body} />;
}
