import { createStore } from "zustand/vanilla";

import type { PhotoInput, TemplateContent } from "@/api";
import { toLocalPhotoView } from "@/sync";

import { EMPTY_ANSWER, EMPTY_RECORD, type RunRecord, type RunSource } from "./runSource";

interface MemorySourceOptions {
  content: TemplateContent;
  memberId: string;
  onAddPhoto?: (photo: PhotoInput) => void;
  onSubmit: (record: RunRecord) => void;
}

/** Returns a source that stores and sends nothing, for previewing a template. */
export function createMemorySource({
  content,
  memberId,
  onAddPhoto,
  onSubmit,
}: MemorySourceOptions): RunSource {
  const store = createStore<RunRecord>(() => EMPTY_RECORD);
  return {
    content,
    getRecord: store.getState,
    subscribe: store.subscribe,
    saveEdit: async (stepId, { answer, addedPhotos = [], deletedPhotoIds = [] }) => {
      for (const photo of addedPhotos) onAddPhoto?.(photo);
      store.setState(({ answers, photos }) => ({
        answers: { ...answers, [stepId]: { ...EMPTY_ANSWER, ...answers[stepId], ...answer } },
        photos: [
          ...photos.filter(({ id }) => !deletedPhotoIds.includes(id)),
          ...addedPhotos.map((photo) =>
            toLocalPhotoView(memberId, { input: { ...photo, stepId }, uploadState: "pending" })
          ),
        ],
      }));
    },
    submitRun: async () => onSubmit(store.getState()),
  };
}
