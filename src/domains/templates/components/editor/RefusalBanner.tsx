import { type ReactNode, useState } from "react";

import { describeError } from "@/api";
import { ActionSheet, Banner, ConfirmSheet, goBack, type SheetAction } from "@/components";

import { copyContent } from "../../draft/content";
import { useDraftState, useEditor } from "../../hooks/editorContext";
import { useStartDraft } from "../../hooks/useStartDraft";
import { SAVE_ERROR_MESSAGES } from "../../labels";

/** Says why the server refused the draft, and lets the user decide what becomes of it. */
export function RefusalBanner({ onContentReplaced }: { onContentReplaced: () => void }): ReactNode {
  const { session } = useEditor();
  const conflict = useDraftState((state) => state.conflict);
  const saveError = useDraftState((state) => state.saveError);
  const startDraft = useStartDraft("replace");
  const [openSheet, setOpenSheet] = useState<"menu" | "discard">();

  async function saveAsCopy(): Promise<void> {
    if (await startDraft(copyContent(session.getContent()))) await session.discardLocalChanges();
  }

  async function discardChanges(): Promise<void> {
    if (conflict) {
      await session.adoptServerDraft(conflict);
      onContentReplaced();
    } else {
      await session.discardLocalChanges();
      goBack();
    }
  }

  const saveAction: SheetAction = conflict
    ? {
        label: "Combine both",
        description:
          "Keeps their changes and yours. If you both changed one setting, yours is used.",
        icon: "git-merge-outline",
        onPress: () => void session.mergeServerDraft(conflict).then(onContentReplaced),
      }
    : { label: "Try again", icon: "refresh", onPress: () => void session.saveToServer() };

  return (
    <>
      <Banner
        tone="warning"
        title={
          conflict
            ? `${conflict.summary.updatedByName} also changed this draft.`
            : describeError(saveError, SAVE_ERROR_MESSAGES)
        }
        message="Your changes are kept on this phone."
        action={{ label: "Resolve", onPress: () => setOpenSheet("menu") }}
      />
      <ActionSheet
        isOpen={openSheet === "menu"}
        title="Your changes"
        onClose={() => setOpenSheet(undefined)}
        actions={[
          saveAction,
          {
            label: "Save mine as a copy",
            description: "Your draft becomes a new template.",
            icon: "copy-outline",
            onPress: () => void saveAsCopy(),
          },
          {
            label: "Discard mine",
            icon: "trash-outline",
            isDestructive: true,
            onPress: () => setOpenSheet("discard"),
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === "discard"}
        title="Discard your changes?"
        message="Everything that you changed since the draft was last saved is deleted."
        confirmLabel="Discard"
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}
