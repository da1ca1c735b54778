import { Redirect } from "expo-router";
import { type ReactNode, useState } from "react";

import { describeError } from "@/api";
import {
  Banner,
  Button,
  Card,
  Screen,
  ScrollBody,
  showToast,
  TextField,
  UnsavedChangesGuard,
} from "@/components";

import { ChooseFileCard } from "../components/ChooseFileCard";
import { ProcedurePreviewList } from "../components/ProcedurePreviewList";
import { DRAFT_ERROR_MESSAGES } from "../messages";
import { useCreateDraft, useProcedurePreview } from "../queries";

const TEXT_BOX_HEIGHT = 220;
const EXAMPLE_TEXT = "Before opening:\n1. Unlock the fire exits\n2. Is the floor clean and dry?";

export function ProcedureImportScreen(): ReactNode {
  const preview = useProcedurePreview();
  const { loaded, pendingRequest, errorMessage, loadPreview } = preview;
  const createDraft = useCreateDraft();
  const [text, setText] = useState("");
  const [textError, setTextError] = useState<string>();
  if (createDraft.isSuccess)
    return <Redirect href={`/manager/templates/${createDraft.data}/edit`} />;

  const hasText = text.trim() !== "";
  const content = loaded?.result.content;

  function previewText(): void {
    if (hasText) loadPreview({ source: text, choices: {} });
    else setTextError("Paste a procedure here, or choose a file");
  }

  function submitDraft(): void {
    if (!content) return;
    createDraft.mutate(content, {
      onError: (error) => showToast(describeError(error, DRAFT_ERROR_MESSAGES), { isError: true }),
    });
  }

  const footer = loaded ? (
    <Button
      label="Create draft"
      trailingIcon="arrow-forward"
      flex={1}
      isDisabled={!content}
      isLoading={createDraft.isPending || pendingRequest !== undefined}
      onPress={submitDraft}
    />
  ) : (
    <Button
      label="Preview"
      flex={1}
      isLoading={pendingRequest !== undefined}
      onPress={previewText}
    />
  );

  return (
    <Screen
      title="Import procedure"
      subtitle={loaded && "Check it, then edit the draft"}
      needsConnection
      footer={footer}
    >
      {loaded ? (
        <ProcedurePreviewList
          preview={loaded.result}
          sourceName={typeof loaded.source === "string" ? "pasted text" : loaded.source.name}
          errorMessage={errorMessage}
          choices={(pendingRequest ?? loaded).choices}
          onChange={(choices) => loadPreview({ source: loaded.source, choices })}
          onChangeSource={preview.clearPreview}
        />
      ) : (
        <ScrollBody>
          <Banner tone="danger" message={errorMessage} />
          <ChooseFileCard
            formatNames="Word, Excel, CSV, Markdown or text"
            isLoading={typeof pendingRequest?.source === "object"}
            onPress={preview.chooseFile}
          />
          <Card>
            <TextField
              label="Or paste the text"
              hint="Headings become sections. List items and table rows become steps."
              placeholder={EXAMPLE_TEXT}
              errorMessage={hasText ? undefined : textError}
              value={text}
              onChangeText={setText}
              multiline
              autoCorrect={false}
              style={{ height: TEXT_BOX_HEIGHT }}
            />
          </Card>
        </ScrollBody>
      )}
      <UnsavedChangesGuard isDirty={hasText || loaded !== undefined} />
    </Screen>
  );
}
