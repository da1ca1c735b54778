import { useEffect } from "react";

import { useWorkspace, useWorkspaceState } from "@/domains/session";
import { useServices } from "@/services";
import { getServerTimeMs } from "@/sync";

import { planDueReminders } from "../dueReminders";
import type { ReminderSource } from "../reminderSource";

/** Keeps the device's scheduled reminders in step with the member's assignments. */
export function useDueReminders(source: ReminderSource): void {
  const { push } = useServices();
  const workspace = useWorkspace();
  const assignments = useWorkspaceState((state) => state.workingSet.assignments);
  const sites = useWorkspaceState((state) => state.workingSet.sites);
  const runs = useWorkspaceState((state) => state.runs);

  useEffect(() => {
    if (source === "server" || source === "none") void push.replaceReminders([]);
  }, [push, source]);

  useEffect(() => {
    if (source !== "device") return;
    const { clockOffsetMs } = workspace.store.getState().workingSet;
    const nowMs = getServerTimeMs(workspace);
    void push.replaceReminders(
      planDueReminders({ assignments, sites, runs, clockOffsetMs, nowMs })
    );
  }, [push, source, workspace, assignments, sites, runs]);
}
