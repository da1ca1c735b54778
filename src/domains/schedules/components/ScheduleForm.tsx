import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";

import { getProblem, type Schedule, type ScheduleInput } from "@/api";
import {
  Banner,
  Button,
  Screen,
  ScrollBody,
  SectionLabel,
  showServerError,
  showToast,
  UnsavedChangesGuard,
} from "@/components";

import { useFormPreview } from "../hooks/useFormPreview";
import { useSaveSchedule } from "../queries";
import {
  hasAdvancedOptions,
  SCHEDULE_ERROR_MESSAGES,
  scheduleFormSchema,
  type ScheduleFormValues,
} from "../scheduleForm";
import { AdvancedFields } from "./AdvancedFields";
import { ErrorSummary } from "./ErrorSummary";
import { PreviewCard } from "./PreviewCard";
import { OverdueWarning, UnassignedSitesWarning } from "./PreviewWarnings";
import { ScopeFields } from "./ScopeFields";
import { TimingFields } from "./TimingFields";

interface ScheduleFormProps {
  /** When these change, the fields that the user has not edited follow them. */
  initialValues: ScheduleFormValues;
  /** The schedule to update. Without it, saving creates one. */
  schedule?: Schedule;
  /** Reloads `schedule` and `initialValues` after another manager has changed them. */
  onConflict?: () => Promise<unknown>;
}

export function ScheduleForm({
  initialValues,
  schedule,
  onConflict,
}: ScheduleFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: initialValues,
    values: initialValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
  const preview = useFormPreview(form);
  const saveSchedule = useSaveSchedule(schedule);

  async function saveInput(input: ScheduleInput): Promise<void> {
    try {
      await saveSchedule.mutateAsync(input);
    } catch (error) {
      if (getProblem(error)?.code === "schedule_conflict") await onConflict?.();
      throw error;
    }
  }

  const submitForm = form.handleSubmit(async (input: ScheduleInput) => {
    try {
      await saveInput(input);
      showToast("Schedule saved");
    } catch (error) {
      showServerError(form, error, SCHEDULE_ERROR_MESSAGES);
    }
  });

  return (
    <FormProvider {...form}>
      <Screen
        title={schedule ? "Edit schedule" : "New schedule"}
        needsConnection
        footer={
          <>
            <ErrorSummary errors={form.formState.errors} />
            <Button label="Save schedule" flex={1} onPress={submitForm} />
          </>
        }
      >
        <ScrollBody>
          {schedule && (
            <Banner
              tone="primary"
              message="Changes apply to upcoming work that no one has started."
            />
          )}
          <ScopeFields schedule={schedule} />
          <UnassignedSitesWarning {...preview} />
          <TimingFields />
          <OverdueWarning {...preview} />
          <AdvancedFields isInitiallyExpanded={hasAdvancedOptions(initialValues)} />
          <SectionLabel>Next due</SectionLabel>
          <PreviewCard {...preview} />
        </ScrollBody>
        <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={saveSchedule.isSuccess} />
      </Screen>
    </FormProvider>
  );
}
