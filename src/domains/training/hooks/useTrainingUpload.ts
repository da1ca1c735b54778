import { useEffect, useLayoutEffect, useRef, useState } from "react";

import { buildMultipartOptions, describeError, type TrainingItem, uploadMedia } from "@/api";
import { showToast } from "@/components";
import { useApiClient } from "@/domains/session";
import { type PickedDocument, useServices } from "@/services";
import { createId } from "@/utils/ids";

import { type AttachmentType, buildUploadMessages, findSizeError } from "../attachmentTypes";

interface TrainingUpload {
  /** Set while a file is uploading. */
  progress: { fileName: string; fraction: number } | undefined;
  errorMessage: string | undefined;
  /** Lets the user pick a file, and uploads it. */
  attachFile: (type: AttachmentType) => Promise<void>;
  cancelUpload: () => void;
}

export function useTrainingUpload(onUploaded: (item: TrainingItem) => void): TrainingUpload {
  const services = useServices();
  const client = useApiClient();
  const [progress, setProgress] = useState<TrainingUpload["progress"]>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const activeUpload = useRef<AbortController>(undefined);
  // The user may edit the other items while a file uploads.
  const latestOnUploaded = useRef(onUploaded);
  useLayoutEffect(() => {
    latestOnUploaded.current = onUploaded;
  });
  useEffect(
    () => () => {
      if (!activeUpload.current) return;
      activeUpload.current.abort();
      showToast("The step was closed before its upload finished. Add the file again.", {
        isError: true,
      });
    },
    []
  );

  async function uploadFile(type: AttachmentType, file: PickedDocument): Promise<void> {
    activeUpload.current = new AbortController();
    setProgress({ fileName: file.name, fraction: 0 });
    try {
      const { data } = await uploadMedia({
        ...buildMultipartOptions((fraction) =>
          setProgress((current) => current && { ...current, fraction })
        ),
        client,
        // A long video on a slow link takes longer than any fixed timeout, and the user can cancel.
        timeout: 0,
        signal: activeUpload.current.signal,
        body: {
          id: createId(),
          purpose: "training",
          file: await services.files.createUploadPart(file),
        },
      });
      const body = type.kind === "link" ? file.name.replace(/\.\w+$/, "") : undefined;
      latestOnUploaded.current({ id: createId(), kind: type.kind, mediaUrl: data.remoteUrl, body });
    } catch (error) {
      if (!activeUpload.current.signal.aborted)
        setErrorMessage(describeError(error, buildUploadMessages(type)));
    } finally {
      activeUpload.current = undefined;
      setProgress(undefined);
    }
  }

  async function attachFile(type: AttachmentType): Promise<void> {
    setErrorMessage(undefined);
    try {
      const file = await type.pickFile(services);
      if (!file || activeUpload.current) return;
      const sizeError = findSizeError(type, file.byteSize);
      if (sizeError) setErrorMessage(sizeError);
      else await uploadFile(type, file);
    } catch {
      setErrorMessage(`That ${type.noun} couldn't be opened. Choose another one.`);
    }
  }

  return { progress, errorMessage, attachFile, cancelUpload: () => activeUpload.current?.abort() };
}
