import { YStack } from "@tamagui/stacks";
import { memo, type ReactNode, type Ref, useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";

import { KeyboardAvoidingBody, Text } from "@/components";
import { SPACE } from "@/theme";

import { getOutline } from "../../draft/outline";
import { useDraftState } from "../../hooks/editorContext";
import { useOutlineActions } from "../../hooks/useOutlineActions";
import { useRowScrolling } from "../../hooks/useRowScrolling";
import { DetailsCard } from "./DetailsCard";
import { SectionFooter, SectionHeading } from "./SectionRows";
import { StepRow } from "./StepRow";

/** Until a row is lifted, the drag gesture must lose to scrolling, which starts sooner than this. */
const IDLE_ACTIVATION_DISTANCE = 30;
const DRAG_ACTIVATION_DISTANCE = 5;

export interface OutlineListHandle {
  /** Brings the section or step `id` into view, or the details without it. */
  scrollToId: (id: string | undefined) => void;
}

/**
 * The whole template as one draggable list of IDs. Each row reads its own step, so typing renders
 * neither the list nor any other row.
 */
export const OutlineList = memo(function OutlineList({
  ref,
}: {
  ref: Ref<OutlineListHandle>;
}): ReactNode {
  const { moveStep } = useOutlineActions();
  const { listRef, scrollToRow, cancelScroll, handleScrollFailure } = useRowScrolling<string>();
  const [isDragging, setIsDragging] = useState(false);
  // The first heading is part of the list's header, so that no step can be dropped above it.
  const rowIds = useDraftState(({ content }) => getOutline(content).ids.slice(1));

  useImperativeHandle(ref, () => ({
    scrollToId: (id) => scrollToRow(id === undefined ? -1 : rowIds.indexOf(id)),
  }));

  return (
    <KeyboardAvoidingBody>
      <DraggableFlatList
        ref={listRef}
        tabIndex={0}
        data={rowIds}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={OutlineHeader}
        ListFooterComponent={OutlineFooter}
        activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : IDLE_ACTIVATION_DISTANCE}
        onDragBegin={() => setIsDragging(true)}
        onDragEnd={({ from, to }) => {
          setIsDragging(false);
          const stepId = rowIds[from];
          if (stepId && from !== to) moveStep(stepId, to - from);
        }}
        onScrollToIndexFailed={handleScrollFailure}
        onScrollBeginDrag={cancelScroll}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        containerStyle={styles.container}
        style={styles.container}
        contentContainerStyle={styles.content}
      />
    </KeyboardAvoidingBody>
  );
});

function getRowKey(id: string): string {
  return id;
}

function renderRow(params: RenderItemParams<string>): ReactNode {
  return <OutlineRow {...params} />;
}

/** A heading shares its row with the end of the section before it, so nothing drops between them. */
function OutlineRow({ item: id, drag, isActive }: RenderItemParams<string>): ReactNode {
  const previousSectionId = useDraftState(({ content }) => {
    const entry = getOutline(content).entries.get(id);
    return entry?.kind === "section" ? content.sections[entry.sectionIndex - 1]?.id : undefined;
  });
  if (!previousSectionId) return <StepRow stepId={id} isDragged={isActive} onDragStart={drag} />;
  return (
    <>
      <SectionFooter sectionId={previousSectionId} />
      <SectionHeading sectionId={id} />
    </>
  );
}

function OutlineHeader(): ReactNode {
  const sectionId = useDraftState(({ content }) => content.sections[0]?.id);
  return (
    <>
      <DetailsCard />
      {sectionId && <SectionHeading sectionId={sectionId} />}
    </>
  );
}

function OutlineFooter(): ReactNode {
  const { sectionId, canReorder } = useDraftState(({ content }) => ({
    sectionId: content.sections.at(-1)?.id,
    canReorder: getOutline(content).steps.length > 1,
  }));
  return (
    <YStack gap="md">
      {sectionId && <SectionFooter sectionId={sectionId} />}
      {canReorder && (
        <Text variant="caption" color="secondary" textAlign="center">
          Hold a step to drag it. Tap its handle to move, duplicate or delete it.
        </Text>
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { padding: SPACE.gutter },
});
