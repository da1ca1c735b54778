import { AccessibilityInfo } from "react-native";

import type { StepType } from "@/api";
import { showToast } from "@/components";

import {
  createSection,
  createStep,
  type DraftContent,
  MAX_SECTION_COUNT,
  MAX_STEP_COUNT,
} from "../draft/content";
import {
  copySection,
  copyStep,
  insertSection,
  insertStep,
  moveStepBy,
  removeSection,
  removeStep,
} from "../draft/edits";
import {
  findSectionEntry,
  findStepEntry,
  getOutline,
  getPositionAfter,
  type StepPosition,
} from "../draft/outline";
import { useEditor } from "./editorContext";

type Edit = (content: DraftContent) => DraftContent;

interface OutlineActions {
  addStep: (position: StepPosition, type?: StepType) => void;
  moveStep: (stepId: string, rowOffset: number) => void;
  duplicateStep: (stepId: string) => void;
  deleteStep: (stepId: string) => void;
  addSection: () => void;
  duplicateSection: (sectionId: string) => void;
  deleteSection: (sectionId: string) => void;
}

/** Returns the editor's structural edits, each with its feedback to the user. */
export function useOutlineActions(): OutlineActions {
  const { session, setSheet } = useEditor();

  /** Applies `edit` unless the result exceeds a limit, and reports whether it did. */
  function applyWithinLimits(edit: Edit): boolean {
    const content = edit(session.getContent());
    const limitMessage = findExceededLimit(content);
    if (limitMessage) {
      setSheet(undefined);
      showToast(limitMessage, { isError: true });
      return false;
    }
    session.updateContent(() => content);
    return true;
  }

  function applyWithUndo(message: string, edit: Edit, inverseEdit: Edit): void {
    setSheet(undefined);
    session.updateContent(edit);
    showToast(message, {
      action: { label: "Undo", onPress: () => applyWithinLimits(inverseEdit) },
    });
  }

  return {
    addStep: (position, type) => {
      const step = createStep(type);
      if (applyWithinLimits((content) => insertStep(content, step, position))) {
        setSheet({ kind: "step", id: step.id, isNew: true });
      }
    },
    moveStep: (stepId, rowOffset) => {
      session.updateContent((content) => moveStepBy(content, stepId, rowOffset));
      const entry = findStepEntry(session.getContent(), stepId);
      if (entry) AccessibilityInfo.announceForAccessibility(`Now step ${entry.stepIndex + 1}`);
    },
    duplicateStep: (stepId) => {
      const entry = findStepEntry(session.getContent(), stepId);
      if (!entry) return;
      const copy = copyStep(entry.step);
      if (applyWithinLimits((content) => insertStep(content, copy, getPositionAfter(entry)))) {
        setSheet({ kind: "step", id: copy.id, isNew: true });
      }
    },
    deleteStep: (stepId) => {
      const entry = findStepEntry(session.getContent(), stepId);
      if (!entry) return;
      applyWithUndo(
        "Step deleted",
        (content) => removeStep(content, stepId),
        (content) => insertStep(content, entry.step, entry.position)
      );
    },
    addSection: () => {
      const section = createSection();
      if (
        applyWithinLimits((content) => insertSection(content, section, content.sections.length))
      ) {
        setSheet({ kind: "section", id: section.id, isNew: true });
      }
    },
    duplicateSection: (sectionId) => {
      const entry = findSectionEntry(session.getContent(), sectionId);
      if (!entry) return;
      const copy = copySection(entry.section);
      if (applyWithinLimits((content) => insertSection(content, copy, entry.sectionIndex + 1))) {
        setSheet({ kind: "section", id: copy.id, isNew: true });
      }
    },
    deleteSection: (sectionId) => {
      const entry = findSectionEntry(session.getContent(), sectionId);
      if (!entry) return;
      applyWithUndo(
        "Section deleted",
        (content) => removeSection(content, sectionId),
        (content) => insertSection(content, entry.section, entry.sectionIndex)
      );
    },
  };
}

function findExceededLimit(content: DraftContent): string | undefined {
  if (getOutline(content).steps.length > MAX_STEP_COUNT) {
    return `A checklist can have at most ${MAX_STEP_COUNT} steps`;
  }
  return content.sections.length > MAX_SECTION_COUNT
    ? `A checklist can have at most ${MAX_SECTION_COUNT} sections`
    : undefined;
}
