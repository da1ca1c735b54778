import { useLayoutEffect, useRef, useState } from "react";

import type { PhotoInput } from "@/api";
import { STORAGE_ERROR_MESSAGE } from "@/components";
import { useWorkspace } from "@/domains/session";
import { useServices } from "@/services";
import { storePhotoFile } from "@/sync";

import { PHOTO_RESIZE_OPTIONS } from "../limits";

type CaptureSource = "camera" | "gallery";

const FAILURE_MESSAGES: Record<CaptureSource, string> = {
  camera: `That photo wasn't saved. ${STORAGE_ERROR_MESSAGE}`,
  gallery: "A photo couldn't be added. It may be damaged, or your phone may be out of space.",
};

export interface CaptureOptions {
  allowGallery: boolean;
  /** How many more photos may be added. The caller lowers it as `onPhoto` stores each one. */
  remainingCount: number;
  /** Called for each photo in turn, once its file is stored. A rejection is shown to the user. */
  onPhoto: (photo: PhotoInput) => unknown;
}

export interface CaptureSession {
  addedPhotos: PhotoInput[];
  isSaving: boolean;
  errorMessage: string | undefined;
  /** Stores the images that `getUris` yields. It does nothing while an earlier call is running. */
  addPhotos: (source: CaptureSource, getUris: () => Promise<string[]>) => void;
  /** Waits for the running call, if any, and reports whether it stored all of its photos. */
  waitUntilSaved: () => Promise<boolean>;
}

/** The state of one visit to the camera. */
export function useCaptureSession(onPhoto: CaptureOptions["onPhoto"]): CaptureSession {
  const workspace = useWorkspace();
  const { camera, images } = useServices();
  const [addedPhotos, setAddedPhotos] = useState<PhotoInput[]>([]);
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const activeSave = useRef<Promise<boolean>>(undefined);
  // One gallery selection spans several renders, and each photo needs the caller's newest state.
  const latestOnPhoto = useRef(onPhoto);
  useLayoutEffect(() => {
    latestOnPhoto.current = onPhoto;
  });

  async function savePhoto(source: CaptureSource, sourceUri: string): Promise<void> {
    const { uri, width, height } = await images.resizeImage(sourceUri, PHOTO_RESIZE_OPTIONS);
    if (source === "camera") camera.deletePicture(sourceUri);
    const photo = await storePhotoFile(workspace, { uri, width, height, source });
    await latestOnPhoto.current(photo);
    setAddedPhotos((photos) => [...photos, photo]);
  }

  /** Reports whether all were stored. One unreadable image does not stop the others. */
  async function savePhotos(source: CaptureSource, uris: string[]): Promise<boolean> {
    let failureCount = 0;
    for (const uri of uris) await savePhoto(source, uri).catch(() => failureCount++);
    return failureCount === 0;
  }

  async function runSave(source: CaptureSource, uris: Promise<string[]>): Promise<boolean> {
    setIsSaving(true);
    const isSaved = await uris.then((values) => savePhotos(source, values)).catch(() => false);
    setErrorMessage(isSaved ? undefined : FAILURE_MESSAGES[source]);
    setIsSaving(false);
    activeSave.current = undefined;
    return isSaved;
  }

  return {
    addedPhotos,
    isSaving,
    errorMessage,
    addPhotos: (source, getUris) => {
      activeSave.current ??= runSave(source, getUris());
    },
    waitUntilSaved: async () => activeSave.current ?? true,
  };
}
