import { type ReactNode, useState } from "react";

import type { AssignmentRange } from "@/api";
import { showToast } from "@/components";
import { formatCount } from "@/utils/numbers";

import type { AssignmentChange, ChangeKind } from "../assignmentChange";
import { useChangeAssignmentRange } from "../assignmentQueries";
import { ChangeSheet } from "./ChangeSheet";
import { RangeFields } from "./RangeFields";

const SHEET_TEXT = {
  reassign: {
    title: "Reassign a date range",
    message: "Hand over a person's or a site's upcoming work, such as for sickness or a holiday.",
    confirmLabel: "Reassign work",
  },
  cancel: {
    title: "Cancel a date range",
    message:
      "Cancel a person's or a site's upcoming work, such as for a closure. This can't be undone.",
    confirmLabel: "Cancel assignments",
  },
};

const RESULT_VERBS = { reassign: "reassigned", cancel: "cancelled" };

interface RangeChangeSheetProps {
  kind: ChangeKind;
  /** Applies to the fields that the user has not changed. */
  defaultRange: AssignmentRange;
  isOpen: boolean;
  onClose: () => void;
}

export function RangeChangeSheet({
  defaultRange,
  ...sheetProps
}: RangeChangeSheetProps): ReactNode {
  const { kind } = sheetProps;
  const [edits, setEdits] = useState<Partial<AssignmentRange>>({});
  const range = { ...defaultRange, ...edits };
  const changeRange = useChangeAssignmentRange(kind, range);

  async function submitChange(change: AssignmentChange): Promise<void> {
    const assignmentCount = await changeRange.mutateAsync(change);
    showToast(`${formatCount(assignmentCount, "assignment")} ${RESULT_VERBS[kind]}`);
    setEdits({});
  }

  return (
    <ChangeSheet
      {...sheetProps}
      {...SHEET_TEXT[kind]}
      scope={range}
      isConfirmDisabled={!range.memberId && !range.siteId}
      onSubmit={submitChange}
    >
      <RangeFields range={range} onChange={(changes) => setEdits({ ...edits, ...changes })} />
    </ChangeSheet>
  );
}
