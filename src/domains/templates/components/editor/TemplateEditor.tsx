import { type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";

import type { TemplateContent } from "@/api";
import { Button, IconButton, Screen } from "@/components";
import { RunPreview } from "@/domains/runs";

import { toTemplateContent } from "../../draft/content";
import { type DraftSession, type DraftState, hasUnsentChanges } from "../../draft/draftSession";
import { INITIAL_REVISION } from "../../draft/storedDrafts";
import { EditorContext, type EditorSheet } from "../../hooks/editorContext";
import { useAutosave } from "../../hooks/useAutosave";
import { useOutlineActions } from "../../hooks/useOutlineActions";
import { usePublishing } from "../../hooks/usePublishing";
import { EditorBanners } from "./EditorBanners";
import { EditorSheets } from "./EditorSheets";
import { OutlineList, type OutlineListHandle } from "./OutlineList";

export function TemplateEditor({ session }: { session: DraftSession }): ReactNode {
  const listRef = useRef<OutlineListHandle>(null);
  const [sheet, setSheet] = useState<EditorSheet>();
  const [previewContent, setPreviewContent] = useState<TemplateContent>();
  // The list holds a form, which has to start again from content that replaced its own.
  const [listKey, setListKey] = useState(0);
  const { publishDraft, serverErrors } = usePublishing(session, (id) =>
    listRef.current?.scrollToId(id)
  );
  const context = useMemo(() => ({ session, serverErrors, setSheet }), [session, serverErrors]);
  const subtitle = useStore(session.store, describeDraftState);
  useAutosave(session);
  useEffect(() => {
    if (sheet?.isNew) listRef.current?.scrollToId(sheet.id);
  }, [sheet]);

  function openPreview(): void {
    setPreviewContent(toTemplateContent(session.getContent()));
  }

  if (previewContent) {
    return <RunPreview content={previewContent} onClose={() => setPreviewContent(undefined)} />;
  }
  return (
    <EditorContext value={context}>
      <Screen
        title="Edit template"
        subtitle={subtitle}
        headerRight={<IconButton icon="eye-outline" label="Preview" onPress={openPreview} />}
        footer={
          <>
            <AddSectionButton />
            <Button label="Publish" flex={1} onPress={publishDraft} />
          </>
        }
      >
        <EditorBanners onContentReplaced={() => setListKey((key) => key + 1)} />
        <OutlineList key={listKey} ref={listRef} />
        <EditorSheets sheet={sheet} />
      </Screen>
    </EditorContext>
  );
}

function AddSectionButton(): ReactNode {
  return (
    <Button label="Add section" variant="secondary" onPress={useOutlineActions().addSection} />
  );
}

function describeDraftState(state: DraftState): string {
  const title = `Draft of version ${state.version}`;
  if (!hasUnsentChanges(state)) {
    if (state.hasServerDraft === false) return `Version ${state.version - 1} · No changes yet`;
    return state.revision === INITIAL_REVISION ? title : `${title} · Saved`;
  }
  if (!state.saveError) return `${title} · Saving…`;
  return `${title} · ${state.hasStorageError ? "Not saved" : "On this phone"}`;
}
