import type { UseQueryResult } from "@tanstack/react-query";

import { useWorkspace } from "@/domains/session";
import type { PhotoView } from "@/sync";

import { resolvePhotoUri } from "../photoFiles";
import { useLocalFile } from "./useLocalFile";

/** Loads the photo's file. The result is null while its author has not uploaded it. */
export function usePhotoUri(photo: PhotoView): UseQueryResult<string | null> {
  const workspace = useWorkspace();
  return useLocalFile(["photoUri", photo.id, photo.localPath ?? photo.remoteUrl], () =>
    resolvePhotoUri(workspace, photo)
  );
}
