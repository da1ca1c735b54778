import { downloadToCache, type MediaCache, type PhotoView, type Workspace } from "@/sync";

/** Holds about 500 photos. */
const PHOTO_CACHE: MediaCache = { directoryName: "photoCache", maxByteSize: 200 * 1024 * 1024 };

/**
 * Returns the URI of the photo's file on this phone, downloading it if needed. Returns undefined
 * while its author has not uploaded it, and rejects if the download fails.
 */
export async function resolvePhotoUri(
  workspace: Workspace,
  { id, source, localPath, remoteUrl }: PhotoView
): Promise<string | undefined> {
  const localUri = localPath && (await workspace.files.findUri(localPath));
  if (localUri) return localUri;
  if (!remoteUrl) return undefined;
  const fileName = `${id}.${source === "signature" ? "png" : "jpg"}`;
  return downloadToCache(workspace, PHOTO_CACHE, { remoteUrl, fileName });
}
