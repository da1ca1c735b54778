import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { describeError } from "@/api";
import { type PickedDocument, useServices } from "@/services";

import type { LayoutChoices } from "../layoutChoices";
import { IMPORT_ERROR_MESSAGES } from "../messages";

const MAX_FILE_BYTE_SIZE = 10 * 1024 * 1024;

/** Phones disagree on the types of CSV and Markdown, and the server goes by the content anyway. */
const ANY_MIME_TYPE = "*/*";

export interface ImportRequest<Source> {
  source: Source | PickedDocument;
  choices: LayoutChoices;
}

/** A preview together with the request that gave it, so that only what was shown is imported. */
export interface LoadedPreview<Source, Result> extends ImportRequest<Source> {
  result: Result;
}

export interface ImportPreview<Source, Result> {
  /** The newest preview that succeeded. It stays while another is loading or has failed. */
  loaded: LoadedPreview<Source, Result> | undefined;
  /** Set while a preview is loading. */
  pendingRequest: ImportRequest<Source> | undefined;
  errorMessage: string | undefined;
  loadPreview: (request: ImportRequest<Source>) => void;
  /** Lets the user pick a file, and previews it. */
  chooseFile: () => Promise<void>;
  clearPreview: () => void;
}

export function useImportPreview<Source, Result>(
  requestPreview: (request: ImportRequest<Source>) => Promise<Result>
): ImportPreview<Source, Result> {
  const { documentPicker } = useServices();
  const [loaded, setLoaded] = useState<LoadedPreview<Source, Result>>();
  const [errorMessage, setErrorMessage] = useState<string>();
  const mutation = useMutation({ mutationFn: requestPreview, meta: { skipRefresh: true } });

  function loadPreview(request: ImportRequest<Source>): void {
    setErrorMessage(undefined);
    // React Query calls these for the newest request only.
    mutation.mutate(request, {
      onSuccess: (result) => setLoaded({ ...request, result }),
      onError: (error) => setErrorMessage(describeError(error, IMPORT_ERROR_MESSAGES)),
    });
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await documentPicker.pickDocument([ANY_MIME_TYPE]);
      if (!file) return;
      if ((file.byteSize ?? 0) > MAX_FILE_BYTE_SIZE) {
        setErrorMessage(IMPORT_ERROR_MESSAGES.body_too_large);
      } else {
        loadPreview({ source: file, choices: {} });
      }
    } catch {
      setErrorMessage("That file couldn't be opened. Save it to your phone and choose it again.");
    }
  }

  function clearPreview(): void {
    mutation.reset();
    setLoaded(undefined);
    setErrorMessage(undefined);
  }

  const pendingRequest = mutation.isPending ? mutation.variables : undefined;
  return { loaded, pendingRequest, errorMessage, loadPreview, chooseFile, clearPreview };
}
