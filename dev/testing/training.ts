import { buildMultipartOptions, type TrainingItem, uploadMedia } from "@/api";
import { createId } from "@/utils/ids";

import type { TestMember } from "./testOrganisation";

/** Minimal files of the types that the server accepts. Only the image can be displayed. */
export const TRAINING_FILES = {
  image: Buffer.from(
    "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==",
    "base64"
  ),
  video: Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0mp42isom"),
  link: Buffer.from("%PDF-1.4\n%%EOF\n"),
};

export function buildTextItem(body: string): TrainingItem {
  return { id: createId(), kind: "text", body };
}

/** Uploads a file of `kind` as `manager` and returns a training item that refers to it. */
export async function uploadTrainingItem(
  manager: TestMember,
  kind: keyof typeof TRAINING_FILES,
  body?: string
): Promise<TrainingItem & { mediaUrl: string }> {
  const { data } = await uploadMedia({
    ...buildMultipartOptions(),
    client: manager.client,
    body: { id: createId(), purpose: "training", file: new Blob([TRAINING_FILES[kind]]) },
  });
  return { id: createId(), kind, body, mediaUrl: data.remoteUrl };
}
