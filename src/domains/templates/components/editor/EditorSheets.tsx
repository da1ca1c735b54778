import { memo, type ReactNode } from "react";

import { removeIfBlank } from "../../draft/edits";
import { findSectionEntry, findStepEntry } from "../../draft/outline";
import { type EditorSheet, useEditor } from "../../hooks/editorContext";
import { SectionMenu, StepMenu, StepPositionSheet } from "./OutlineMenus";
import { SectionSheet } from "./SectionSheet";
import { StepSheet } from "./StepSheet";

/** Memoised, so that a change of the save status does not render the form being typed in. */
export const EditorSheets = memo(function EditorSheets({
  sheet,
}: {
  sheet: EditorSheet | undefined;
}): ReactNode {
  const { session, setSheet } = useEditor();
  const { kind, id = "", isNew = false } = sheet ?? {};
  const stepEntry = findStepEntry(session.getContent(), id);
  const sectionEntry = findSectionEntry(session.getContent(), id);

  function closeSheet(): void {
    setSheet(undefined);
    if (isNew) session.updateContent((content) => removeIfBlank(content, id));
  }

  return (
    <>
      {kind === "step" && <StepSheet stepId={id} isNew={isNew} onClose={closeSheet} />}
      {kind === "stepPosition" && stepEntry && (
        <StepPositionSheet entry={stepEntry} onClose={closeSheet} />
      )}
      {kind === "section" && sectionEntry && (
        <SectionSheet section={sectionEntry.section} onClose={closeSheet} />
      )}
      <StepMenu entry={kind === "stepMenu" ? stepEntry : undefined} onClose={closeSheet} />
      <SectionMenu entry={kind === "sectionMenu" ? sectionEntry : undefined} onClose={closeSheet} />
    </>
  );
});
