import { createContext } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useRequiredContext } from "@/utils/useRequiredContext";

import type { DraftSession, DraftState } from "../draft/draftSession";
import type { ServerErrors } from "../draft/validation";

/** The sheet that is open over the editor, for the step or section `id`. */
export interface EditorSheet {
  kind: "step" | "stepMenu" | "stepPosition" | "section" | "sectionMenu";
  id: string;
  /** A new step or section is removed again if its sheet is closed while it is blank. */
  isNew?: boolean;
}

/** Changes only when publishing is refused, so reading it does not re-render a row on an edit. */
export interface EditorContextValue {
  session: DraftSession;
  /** Set once publishing has been refused. From then on every error is shown. */
  serverErrors: ServerErrors | undefined;
  setSheet: (sheet: EditorSheet | undefined) => void;
}

export const EditorContext = createContext<EditorContextValue | undefined>(undefined);

export function useEditor(): EditorContextValue {
  return useRequiredContext(EditorContext, "EditorContext");
}

/** Subscribes to the draft. The results of `selector` are compared shallowly. */
export function useDraftState<Value>(selector: (state: DraftState) => Value): Value {
  return useStore(useEditor().session.store, useShallow(selector));
}
