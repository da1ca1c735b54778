import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Assignment } from "@/api";
import { showToast } from "@/components";

import type { AssignmentChange, ChangeKind } from "../assignmentChange";
import { useChangeAssignment } from "../assignmentQueries";
import { ChangeSheet } from "./ChangeSheet";

const SHEET_TEXT = {
  reassign: {
    title: "Reassign this work",
    message:
      "The new assignee is notified. The due time and the rest of the schedule stay the same.",
    confirmLabel: "Reassign",
  },
  cancel: {
    title: "Cancel this assignment?",
    message:
      "It won't count as due and won't be issued again. The rest of the schedule stays the same.",
    confirmLabel: "Cancel assignment",
  },
};

interface AssignmentChangeSheetProps {
  kind: ChangeKind;
  assignment: Assignment;
  isOpen: boolean;
  onClose: () => void;
}

export function AssignmentChangeSheet({
  assignment,
  ...sheetProps
}: AssignmentChangeSheetProps): ReactNode {
  const { kind } = sheetProps;
  const changeAssignment = useChangeAssignment(kind, assignment.id);

  async function submitChange(change: AssignmentChange): Promise<void> {
    const result = await changeAssignment.mutateAsync(change);
    if (kind === "cancel") {
      showToast("Assignment cancelled");
      return;
    }
    showToast(`Reassigned to ${result.assigneeName}`);
    router.setParams({ id: result.assignment.id });
  }

  return (
    <ChangeSheet
      {...sheetProps}
      {...SHEET_TEXT[kind]}
      scope={{ memberId: assignment.assigneeId, siteId: assignment.siteId }}
      onSubmit={submitChange}
    />
  );
}
