import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useWorkspace } from "@/domains/session";
import type { WorkspaceState } from "@/sync";

/**
 * Returns the phone's runs, and follows them only while the screen has focus. Home stays mounted
 * under a checklist, whose first answer and submission would otherwise wait for it to render.
 */
export function useRunsWhileFocused(): WorkspaceState["runs"] {
  const { store } = useWorkspace();
  const [runs, setRuns] = useState(store.getState().runs);
  useFocusEffect(
    useCallback(() => {
      setRuns(store.getState().runs);
      return store.subscribe((state) => setRuns(state.runs));
    }, [store])
  );
  return runs;
}
