import type { ErrorMessages, TrainingItem } from "@/api";
import type { IconName } from "@/components";
import { PHOTO_RESIZE_OPTIONS } from "@/domains/photos";
import type { PickedDocument, Services } from "@/services";

import { BYTES_PER_MEGABYTE, DOCUMENT_MIME_TYPES } from "./fileTypes";

/** A kind of file that can be attached to a step as training. */
export interface AttachmentType {
  kind: TrainingItem["kind"];
  noun: string;
  icon: IconName;
  formatNames: string;
  maxMegabytes: number;
  pickFile: (services: Services) => Promise<PickedDocument | undefined>;
}

export const ATTACHMENT_TYPES: AttachmentType[] = [
  {
    kind: "image",
    noun: "image",
    icon: "image-outline",
    formatNames: "JPEG or PNG",
    maxMegabytes: 10,
    pickFile: pickImage,
  },
  {
    kind: "video",
    noun: "video",
    icon: "videocam-outline",
    formatNames: "MP4 or QuickTime",
    maxMegabytes: 200,
    pickFile: ({ gallery }) => gallery.pickVideo(),
  },
  {
    kind: "link",
    noun: "document",
    icon: "document-text-outline",
    formatNames: "PDF, DOCX, XLSX or PPTX",
    maxMegabytes: 25,
    pickFile: ({ documentPicker }) => documentPicker.pickDocument(DOCUMENT_MIME_TYPES),
  },
];

/** Returns undefined when the file is within the limit, or its size is unknown. */
export function findSizeError(
  { noun, maxMegabytes }: AttachmentType,
  byteSize = 0
): string | undefined {
  const megabytes = Math.ceil(byteSize / BYTES_PER_MEGABYTE);
  if (megabytes <= maxMegabytes) return undefined;
  return `That ${noun} is ${megabytes} MB. The limit is ${maxMegabytes} MB.`;
}

export function buildUploadMessages({
  noun,
  formatNames,
  maxMegabytes,
}: AttachmentType): ErrorMessages {
  const tooLarge = `That ${noun} is too large. The limit is ${maxMegabytes} MB.`;
  return {
    media_too_large: tooLarge,
    body_too_large: tooLarge,
    media_type_unsupported: `That ${noun} is in a format that can't be used. Use ${formatNames}.`,
    upload_incomplete: "The upload was interrupted. Check your connection and try again.",
    media_store_unavailable: "Files can't be stored at the moment. Try again in a few minutes.",
  };
}

async function pickImage({ gallery, images }: Services): Promise<PickedDocument | undefined> {
  const [sourceUri] = await gallery.pickImages(1);
  if (!sourceUri) return undefined;
  const { uri } = await images.resizeImage(sourceUri, PHOTO_RESIZE_OPTIONS);
  return { uri, name: "image", mimeType: "image/jpeg", byteSize: undefined };
}
