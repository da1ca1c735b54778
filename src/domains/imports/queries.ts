import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";

import {
  buildMultipartOptions,
  createTemplate,
  type ImportResult,
  previewProcedureImport,
  type ProcedurePreview,
  type TemplateContent,
} from "@/api";
import { useApiClient, useWorkspace } from "@/domains/session";
import { saveExportFile } from "@/domains/sharing";
import { type PickedDocument, useServices } from "@/services";
import { createId } from "@/utils/ids";

import { type ImportPreview, type ImportRequest, useImportPreview } from "./hooks/useImportPreview";
import type { RosterKind } from "./rosterKinds";

/** A file, or pasted text. */
export type ProcedureSource = PickedDocument | string;

export function useProcedurePreview(): ImportPreview<ProcedureSource, ProcedurePreview> {
  const client = useApiClient();
  const { files } = useServices();
  return useImportPreview(async ({ source, choices }) => {
    const body =
      typeof source === "string"
        ? { text: source }
        : { file: await files.createUploadPart(source) };
    return (
      await previewProcedureImport({ ...buildMultipartOptions(), client, query: choices, body })
    ).data;
  });
}

/** Creates a draft and returns its ID. Repeating it after a lost response creates no second one. */
export function useCreateDraft(): UseMutationResult<string, Error, TemplateContent> {
  const client = useApiClient();
  const [id] = useState(createId);
  return useMutation({
    mutationFn: async (content) =>
      (await createTemplate({ client, body: { id, content } })).data.summary.id,
  });
}

export function useRosterPreview(kind: RosterKind): ImportPreview<PickedDocument, ImportResult> {
  return useImportPreview(useRosterRequest(kind.previewImport));
}

export function useApplyRoster(
  kind: RosterKind
): UseMutationResult<ImportResult, Error, ImportRequest<PickedDocument>> {
  return useMutation({ mutationFn: useRosterRequest(kind.applyImport) });
}

export function useShareSample(kind: RosterKind): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const workspace = useWorkspace();
  const { share } = useServices();
  return useMutation({
    meta: { skipRefresh: true },
    mutationFn: async () => {
      const { fileName, content } = (await kind.getSample({ client })).data;
      const file = await saveExportFile(
        workspace,
        { name: fileName, mimeType: "text/csv" },
        (path) => workspace.files.writeText(path, content)
      );
      await share.shareFile(file);
    },
  });
}

function useRosterRequest(
  callOperation: RosterKind["previewImport"]
): (request: ImportRequest<PickedDocument>) => Promise<ImportResult> {
  const client = useApiClient();
  const { files } = useServices();
  return async ({ source, choices }) => {
    const body = { file: await files.createUploadPart(source) };
    return (await callOperation({ ...buildMultipartOptions(), client, query: choices, body })).data;
  };
}
