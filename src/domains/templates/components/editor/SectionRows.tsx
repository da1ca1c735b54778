import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import { Button, FieldError, IconButton, SectionLabel, Text, Touchable } from "@/components";
import { SIZE, SPACE } from "@/theme";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { findSectionEntry } from "../../draft/outline";
import { useDraftState, useEditor } from "../../hooks/editorContext";
import { useOutlineActions } from "../../hooks/useOutlineActions";
import { useRowError } from "../../hooks/useRowError";
import { getSectionTitle } from "../../labels";

export function SectionHeading({ sectionId }: { sectionId: string }): ReactNode {
  const { setSheet } = useEditor();
  const errorMessage = useRowError(sectionId);
  const heading = useDraftState(({ content }) => {
    const entry = findSectionEntry(content, sectionId);
    return (
      entry && {
        title: getSectionTitle(entry),
        stepCount: entry.section.steps.length,
        isConditional: entry.section.condition !== null,
      }
    );
  });
  if (!heading) return null;

  const { title, stepCount, isConditional } = heading;
  const labelParts = [title, formatCount(stepCount, "step"), isConditional && "Conditional"];
  return (
    <YStack paddingBottom={errorMessage ? "sm" : 0}>
      <XStack alignItems="center" marginRight={-SPACE.sm}>
        <Touchable
          style={{ flex: 1, minHeight: SIZE.touchTarget, justifyContent: "center" }}
          onPress={() => setSheet({ kind: "section", id: sectionId })}
        >
          <SectionLabel>{joinDetails(labelParts)}</SectionLabel>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Section actions: ${title}`}
          onPress={() => setSheet({ kind: "sectionMenu", id: sectionId })}
        />
      </XStack>
      <FieldError message={errorMessage} />
    </YStack>
  );
}

/** The end of a section's card, or the whole card of a section without steps. */
export function SectionFooter({ sectionId }: { sectionId: string }): ReactNode {
  const { addStep } = useOutlineActions();
  const lastStepId = useDraftState(
    ({ content }) => findSectionEntry(content, sectionId)?.section.steps.at(-1)?.id
  );
  const isEmpty = lastStepId === undefined;
  return (
    <YStack
      gap="md"
      padding="gutter"
      paddingTop={isEmpty ? "gutter" : "xs"}
      backgroundColor="card"
      borderColor="border"
      borderWidth={1}
      borderTopWidth={isEmpty ? 1 : 0}
      borderRadius="card"
      borderTopLeftRadius={isEmpty ? "card" : 0}
      borderTopRightRadius={isEmpty ? "card" : 0}
    >
      {isEmpty && (
        <Text variant="small" color="secondary" textAlign="center">
          A step is one thing to check, measure or record.
        </Text>
      )}
      <Button
        label="Add step"
        icon="add"
        variant="secondary"
        isCompact
        onPress={() => addStep({ sectionId, afterStepId: lastStepId })}
      />
    </YStack>
  );
}
