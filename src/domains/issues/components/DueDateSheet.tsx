import { type ReactNode, useState } from "react";

import type { IssueUpdate } from "@/api";
import { ActionSheet, DatePickerDialog, type IconName } from "@/components";
import { formatDate, shiftDate } from "@/utils/dates";

const PRESETS: { label: string; dayCount: number; icon: IconName }[] = [
  { label: "Today", dayCount: 0, icon: "today-outline" },
  { label: "Tomorrow", dayCount: 1, icon: "sunny-outline" },
  { label: "In a week", dayCount: 7, icon: "play-forward-outline" },
];

interface DueDateSheetProps {
  isOpen: boolean;
  dueDate: string | undefined;
  /** The date at the issue's site. */
  today: string;
  onChange: (update: IssueUpdate) => void;
  onClose: () => void;
}

export function DueDateSheet(props: DueDateSheetProps): ReactNode {
  const { isOpen, dueDate, today, onChange, onClose } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presetActions = PRESETS.map(({ label, dayCount, icon }) => {
    const date = shiftDate(today, dayCount);
    const description = formatDate(date, "EEEE d MMMM");
    return { label, icon, description, onPress: () => onChange({ dueDate: date }) };
  });
  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title="Due date"
        actions={[
          ...presetActions,
          {
            label: "Choose a date",
            icon: "calendar-outline",
            onPress: () => setIsPickerOpen(true),
          },
          dueDate !== undefined && {
            label: "Remove due date",
            icon: "close",
            isDestructive: true,
            onPress: () => onChange({ clearDueDate: true }),
          },
        ]}
        onClose={onClose}
      />
      {isPickerOpen && (
        <DatePickerDialog
          label="Due date"
          mode="date"
          value={dueDate && dueDate > today ? dueDate : today}
          minimumDate={today}
          onChange={(date) => onChange({ dueDate: date })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
