import type { PhotoInput, Step } from "@/api";
import { PHOTO_ATTACHED_VALUE } from "@/scoring";
import type { StepEdit } from "@/sync";

import type { RunRecord } from "./runSource";
import { listStepPhotos, listStepSignatures } from "./stepRules";

export function buildAddPhotoEdit(step: Step, photo: PhotoInput): StepEdit {
  const answer = step.type === "photo" ? { value: PHOTO_ATTACHED_VALUE, na: false } : undefined;
  return { answer, addedPhotos: [photo] };
}

/** Deleting the last photo of a photo step leaves the step unanswered. */
export function buildDeletePhotoEdit(record: RunRecord, step: Step, photoId: string): StepEdit {
  const isLastPhoto = listStepPhotos(record, step).every(({ id }) => id === photoId);
  const answer = step.type === "photo" && isLastPhoto ? { value: "" } : undefined;
  return { answer, deletedPhotoIds: [photoId] };
}

/** Replaces the step's signature with `signature`, or removes it if that is undefined. */
export function buildSignatureEdit(
  record: RunRecord,
  step: Step,
  signature: { signerName: string; photo: PhotoInput } | undefined
): StepEdit {
  return {
    answer: { value: signature?.signerName ?? "", na: false },
    addedPhotos: signature && [signature.photo],
    deletedPhotoIds: listStepSignatures(record, step).map(({ id }) => id),
  };
}
