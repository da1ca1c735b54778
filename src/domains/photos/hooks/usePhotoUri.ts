import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useWorkspace } from "@/domains/session";
import type { PhotoView } from "@/sync";

import { resolvePhotoUri } from "../photoFiles";

/** Loads the photo's file. The result is null while its author has not uploaded it. */
export function usePhotoUri(photo: PhotoView): UseQueryResult<string | null> {
  const workspace = useWorkspace();
  return useQuery({
    queryKey: ["photoUri", photo.id, photo.localPath ?? photo.remoteUrl],
    queryFn: async () => (await resolvePhotoUri(workspace, photo)) ?? null,
    persister: undefined,
    // A photo never changes, but its file may be evicted once nothing shows it.
    staleTime: "static",
    gcTime: 0,
  });
}
