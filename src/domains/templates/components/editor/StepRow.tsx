import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDebounce } from "use-debounce";

import { Divider, Icon, IconCircle, Text, Touchable } from "@/components";
import { SIZE, SPACE } from "@/theme";

import type { DraftStep } from "../../draft/content";
import { findStepEntry } from "../../draft/outline";
import { useDraftState, useEditor } from "../../hooks/editorContext";
import { useOutlineActions } from "../../hooks/useOutlineActions";
import { useRowError } from "../../hooks/useRowError";
import { describeStep, getStepTitle, STEP_TYPES } from "../../labels";

const HANDLE_HOLD_DURATION_MS = 180;
const TEXT_UPDATE_DELAY_MS = 300;
const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

interface StepRowProps {
  stepId: string;
  isDragged: boolean;
  onDragStart: () => void;
}

/** The row's texts read the step themselves, so that typing does not render the rest of it. */
export function StepRow({ stepId, isDragged, onDragStart }: StepRowProps): ReactNode {
  const { setSheet } = useEditor();
  const { moveStep } = useOutlineActions();
  const errorMessage = useRowError(stepId);
  const { type, isFirst } = useDraftState(({ content }) => {
    const entry = findStepEntry(content, stepId);
    return { type: entry?.step.type, isFirst: entry?.position.afterStepId === undefined };
  });
  if (!type) return null;

  const topRadius = isFirst || isDragged ? "card" : 0;
  const bottomRadius = isDragged ? "card" : 0;
  return (
    <YStack
      backgroundColor={errorMessage ? "danger-tint" : "card"}
      borderColor={isDragged ? "primary" : "border"}
      borderLeftWidth={1}
      borderRightWidth={1}
      borderTopWidth={topRadius ? 1 : 0}
      borderBottomWidth={isDragged ? 1 : 0}
      marginBottom={isDragged ? -1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {!topRadius && <Divider marginHorizontal="gutter" />}
      <XStack>
        <Touchable
          style={styles.content}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveStep(stepId, nativeEvent.actionName === "moveUp" ? -1 : 1)
          }
          onPress={() => setSheet({ kind: "step", id: stepId })}
          onLongPress={onDragStart}
        >
          <IconCircle
            icon={errorMessage ? "alert-circle" : STEP_TYPES[type].icon}
            tone={errorMessage ? "danger" : "primary"}
          />
          <YStack flex={1}>
            <StepSummary stepId={stepId} errorMessage={errorMessage} />
          </YStack>
        </Touchable>
        <StepHandle stepId={stepId} isDragged={isDragged} onDragStart={onDragStart} />
      </XStack>
    </YStack>
  );
}

function StepSummary({
  stepId,
  errorMessage,
}: {
  stepId: string;
  errorMessage?: string;
}): ReactNode {
  const step = useDebouncedStep(stepId);
  if (!step) return null;
  return (
    <>
      <Text variant="label" numberOfLines={2}>
        {getStepTitle(step)}
      </Text>
      <Text variant="caption" color={errorMessage ? "danger" : "secondary"}>
        {errorMessage ?? describeStep(step)}
      </Text>
    </>
  );
}

function StepHandle({ stepId, isDragged, onDragStart }: StepRowProps): ReactNode {
  const { setSheet } = useEditor();
  const step = useDebouncedStep(stepId);
  if (!step) return null;
  return (
    <Touchable
      aria-label={`Step actions: ${getStepTitle(step)}`}
      aria-busy={isDragged}
      style={styles.handle}
      delayLongPress={HANDLE_HOLD_DURATION_MS}
      onPress={() => setSheet({ kind: "stepMenu", id: stepId })}
      onLongPress={onDragStart}
    >
      <Icon name="reorder-three" size={24} color={isDragged ? "primary" : "text"} />
    </Touchable>
  );
}

/** The step's sheet covers the row during typing, and each change would lay out the whole list. */
function useDebouncedStep(stepId: string): DraftStep | undefined {
  const step = useDraftState(({ content }) => findStepEntry(content, stepId)?.step);
  const [debouncedStep] = useDebounce(step, TEXT_UPDATE_DELAY_MS);
  return debouncedStep;
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingLeft: SPACE.gutter,
    paddingVertical: 14,
  },
  handle: { width: SIZE.mainButton, alignItems: "center", justifyContent: "center" },
});
