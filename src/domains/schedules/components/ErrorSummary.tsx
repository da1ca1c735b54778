import { View } from "@tamagui/core";
import type { ReactNode } from "react";
import type { FieldErrors } from "react-hook-form";

import { Banner } from "@/components";

import { formatList } from "../descriptions";
import type { ScheduleFormValues } from "../scheduleForm";

const FIELD_LABELS: [keyof ScheduleFormValues, string][] = [
  ["templateId", "checklist"],
  ["siteIds", "sites"],
  ["assigneeIds", "assignees"],
  ["weekdays", "days"],
  ["monthDay", "day of the month"],
  ["dueTimes", "due times"],
  ["startDate", "start date"],
  ["endDate", "end date"],
  ["windowAfterMinutes", "time window"],
];

/** Says beside the Save button why a save failed, as the field at fault may be out of view. */
export function ErrorSummary({ errors }: { errors: FieldErrors<ScheduleFormValues> }): ReactNode {
  const labels = FIELD_LABELS.filter(([name]) => errors[name]).map(([, label]) => label);
  const message = labels.length > 0 ? `Check the ${formatList(labels)}.` : errors.root?.message;
  if (!message) return null;
  return (
    <View width="100%">
      <Banner tone="danger" title="Not saved." message={message} />
    </View>
  );
}
