import { YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { isRefusal } from "@/api";
import { Banner, STORAGE_ERROR_MESSAGE, UnsavedChangesGuard } from "@/components";
import { formatCount } from "@/utils/numbers";

import { hasUnsentChanges } from "../../draft/draftSession";
import { getOutline } from "../../draft/outline";
import { listInvalidIds } from "../../draft/validation";
import { useDraftState, useEditor } from "../../hooks/editorContext";
import { RefusalBanner } from "./RefusalBanner";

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
      {hasStorageError && <StorageErrorBanner />}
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
  const isEmptySection = entry.kind === "section" && entry.section.steps.length === 0;
  const kind = isEmptySection ? "sectionMenu" : entry.kind;
  return (
    <Banner
      tone="danger"
      message={`Fix ${subject}${remainder} to publish.`}
      action={{ label: "Fix", onPress: () => setSheet({ kind, id }) }}
    />
  );
}

function StorageErrorBanner(): ReactNode {
  return (
    <>
      <Banner tone="danger" message={STORAGE_ERROR_MESSAGE} />
      <UnsavedChangesGuard isDirty={useDraftState(hasUnsentChanges)} />
    </>
  );
}
