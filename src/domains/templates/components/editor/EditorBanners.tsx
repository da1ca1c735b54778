import { type ReactNode, useState } from "react";
import { YStack } from "tamagui";

import { describeError, isRefusal, type TemplateDetail } from "@/api";
import { ActionSheet, Banner, type SheetAction } from "@/components";
import { formatCount } from "@/utils/numbers";

import { copyContent } from "../../draft/content";
import { getOutline } from "../../draft/outline";
import { listInvalidIds } from "../../draft/validation";
import { useDraftState, useEditor } from "../../hooks/editorContext";
import { useStartDraft } from "../../hooks/useStartDraft";
import { SAVE_ERROR_MESSAGES, STORAGE_ERROR_MESSAGE } from "../../labels";

interface EditorBannersProps {
  /** Called after the draft's content was replaced as a whole. */
  onContentReplaced: () => void;
}

/** What keeps the draft from being saved or published. It stays in view above the list. */
export function EditorBanners({ onContentReplaced }: EditorBannersProps): ReactNode {
  const { serverErrors } = useEditor();
  const { isRefused, hasStorageError } = useDraftState((state) => ({
    isRefused: state.conflict !== undefined || isRefusal(state.saveError),
    hasStorageError: state.hasStorageError,
  }));
  const invalidIds = useDraftState(({ content }) =>
    serverErrors && getOutline(content).steps.length > 0
      ? listInvalidIds(content, serverErrors)
      : []
  );
  if (!isRefused && !hasStorageError && invalidIds.length === 0) return null;
  return (
    <YStack gap="sm" paddingHorizontal="gutter" paddingVertical="sm">
      {hasStorageError && <Banner tone="danger" message={STORAGE_ERROR_MESSAGE} />}
      {isRefused && <RefusalBanner onContentReplaced={onContentReplaced} />}
      <InvalidRowsBanner invalidIds={invalidIds} />
    </YStack>
  );
}

function InvalidRowsBanner({ invalidIds }: { invalidIds: string[] }): ReactNode {
  const { session, setSheet } = useEditor();
  const [id = "", ...otherIds] = invalidIds;
  const entry = getOutline(session.getContent()).entries.get(id);
  if (!entry) return null;
  const subject =
    entry.kind === "step" ? `step ${entry.stepIndex + 1}` : `section ${entry.sectionIndex + 1}`;
  const remainder = otherIds.length > 0 ? ` and ${formatCount(otherIds.length, "other")}` : "";
  const kind = entry.kind === "step" ? "step" : "sectionMenu";
  return (
    <Banner
      tone="danger"
      message={`Fix ${subject}${remainder} to publish.`}
      action={{ label: "Fix", onPress: () => setSheet({ kind, id }) }}
    />
  );
}

function RefusalBanner({ onContentReplaced }: EditorBannersProps): ReactNode {
  const { session } = useEditor();
  const { conflict, saveError } = useDraftState((state) => ({
    conflict: state.conflict,
    saveError: state.saveError,
  }));
  const startDraft = useStartDraft("replace");
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function saveAsCopy(): Promise<void> {
    if (await startDraft(copyContent(session.getContent()))) await session.discardLocalChanges();
  }

  const copyAction: SheetAction = {
    label: "Save mine as a copy",
    description: "Your draft becomes a new template.",
    icon: "copy-outline",
    onPress: () => void saveAsCopy(),
  };

  function listConflictActions(detail: TemplateDetail): SheetAction[] {
    return [
      {
        label: "Combine both",
        description:
          "Keeps their changes and yours. Where you both changed the same setting, yours is used.",
        icon: "git-merge-outline",
        onPress: () => void session.mergeServerDraft(detail).then(onContentReplaced),
      },
      copyAction,
      {
        label: "Discard mine",
        description: "Your changes since the last save are deleted.",
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => void session.adoptServerDraft(detail).then(onContentReplaced),
      },
    ];
  }

  const retryAction: SheetAction = {
    label: "Try again",
    icon: "refresh",
    onPress: () => void session.saveToServer(),
  };
  const reason = conflict
    ? `${conflict.summary.updatedByName} also changed this draft.`
    : describeError(saveError, SAVE_ERROR_MESSAGES);
  return (
    <>
      <Banner
        tone="warning"
        title={reason}
        message="Your changes are kept on this phone."
        action={{ label: "Resolve", onPress: () => setIsMenuOpen(true) }}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title="What should happen to your changes?"
        actions={conflict ? listConflictActions(conflict) : [retryAction, copyAction]}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
