import type { ReactNode } from "react";

import { ActionSheet, type Option, SelectSheet, type SheetAction } from "@/components";

import type { DraftContent } from "../../draft/content";
import { moveSection, moveStepAfter } from "../../draft/edits";
import { getOutline, type SectionEntry, type StepEntry } from "../../draft/outline";
import { useEditor } from "../../hooks/editorContext";
import { useOutlineActions } from "../../hooks/useOutlineActions";
import { getNumberedStepTitle, getSectionTitle, getStepTitle } from "../../labels";

interface MenuProps<Entry> {
  /** The menu is closed without it. It stays mounted, to run its action once it has gone. */
  entry: Entry | undefined;
  onClose: () => void;
}

export function StepMenu({ entry, onClose }: MenuProps<StepEntry>): ReactNode {
  const { session, setSheet } = useEditor();
  const { moveStep, duplicateStep, deleteStep } = useOutlineActions();

  function listActions({ step: { id } }: StepEntry): (SheetAction | false)[] {
    const { ids } = getOutline(session.getContent());
    return [
      id !== ids[1] && { label: "Move up", icon: "arrow-up", onPress: () => moveStep(id, -1) },
      id !== ids.at(-1) && {
        label: "Move down",
        icon: "arrow-down",
        onPress: () => moveStep(id, 1),
      },
      {
        label: "Move to…",
        icon: "swap-vertical",
        onPress: () => setSheet({ kind: "stepPosition", id }),
      },
      { label: "Duplicate", icon: "copy-outline", onPress: () => duplicateStep(id) },
      {
        label: "Delete",
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => deleteStep(id),
      },
    ];
  }

  return (
    <ActionSheet
      isOpen={entry !== undefined}
      title={entry ? getStepTitle(entry.step) : ""}
      actions={entry ? listActions(entry) : []}
      onClose={onClose}
    />
  );
}

export function SectionMenu({ entry, onClose }: MenuProps<SectionEntry>): ReactNode {
  const { session, setSheet } = useEditor();
  const { duplicateSection, deleteSection } = useOutlineActions();

  function listActions({ section, sectionIndex }: SectionEntry): (SheetAction | false)[] {
    const { id } = section;
    const sectionCount = session.getContent().sections.length;
    const moveBy = (offset: number): void =>
      session.updateContent((content) => moveSection(content, section, sectionIndex + offset));
    return [
      {
        label: "Edit section",
        icon: "create-outline",
        onPress: () => setSheet({ kind: "section", id }),
      },
      sectionIndex > 0 && { label: "Move up", icon: "arrow-up", onPress: () => moveBy(-1) },
      sectionIndex < sectionCount - 1 && {
        label: "Move down",
        icon: "arrow-down",
        onPress: () => moveBy(1),
      },
      { label: "Duplicate", icon: "copy-outline", onPress: () => duplicateSection(id) },
      sectionCount > 1 && {
        label: "Delete",
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => deleteSection(id),
      },
    ];
  }

  return (
    <ActionSheet
      isOpen={entry !== undefined}
      title={entry ? getSectionTitle(entry) : ""}
      actions={entry ? listActions(entry) : []}
      onClose={onClose}
    />
  );
}

/** Moves a step anywhere in the template without dragging. */
export function StepPositionSheet({
  entry: { step, position },
  onClose,
}: {
  entry: StepEntry;
  onClose: () => void;
}): ReactNode {
  const { session } = useEditor();
  return (
    <SelectSheet
      isOpen
      label="Move step"
      options={listPositionOptions(session.getContent()).filter(({ value }) => value !== step.id)}
      value={position.afterStepId ?? position.sectionId}
      onChange={(targetId) =>
        session.updateContent((content) => moveStepAfter(content, step.id, targetId))
      }
      onClose={onClose}
    />
  );
}

function listPositionOptions(content: DraftContent): Option[] {
  return [...getOutline(content).entries].map(([id, entry]) => ({
    value: id,
    label:
      entry.kind === "section"
        ? `Start of ${getSectionTitle(entry)}`
        : `After ${getNumberedStepTitle(entry)}`,
  }));
}
