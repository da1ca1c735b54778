import { zodResolver } from "@hookform/resolvers/zod";
import { useLocalSearchParams } from "expo-router";
import { useForm, type UseFormReturn } from "react-hook-form";

import { goBack, showToast, STORAGE_ERROR_MESSAGE } from "@/components";
import { useSiteOptions, useWorkspace } from "@/domains/session";
import { useIsOnline } from "@/services";
import { deletePhotoFile, saveAction } from "@/sync";

import { chooseSiteId, REPORT_DRAFT_NAME, type ReportForm, reportFormSchema } from "../drafts";
import { useDraftAutosave } from "./useDraft";

interface ReportFormState {
  form: UseFormReturn<ReportForm>;
  errorMessage: string | undefined;
  submitReport: () => Promise<void>;
  /** Empties the form and deletes its photos. */
  discardDraft: () => Promise<void>;
}

export function useReportForm(draft: ReportForm | undefined): ReportFormState {
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const siteIds = useSiteOptions().map(({ value }) => value);
  const emptyValues: ReportForm = {
    siteId: chooseSiteId(siteIds, [siteId]),
    title: "",
    description: "",
    severity: "medium",
    photos: [],
  };
  const form = useForm<ReportForm>({
    resolver: zodResolver(reportFormSchema),
    defaultValues: draft
      ? { ...draft, siteId: chooseSiteId(siteIds, [draft.siteId, siteId]) }
      : emptyValues,
  });
  const autosave = useDraftAutosave(REPORT_DRAFT_NAME, form);

  const submitReport = form.handleSubmit(async (values) => {
    try {
      await saveAction(workspace, (stamp) => ({ issue: { ...values, ...stamp } }));
    } catch {
      form.setError("root", { message: STORAGE_ERROR_MESSAGE });
      return;
    }
    await autosave.deleteDraft();
    showToast(isOnline ? "Issue reported" : "Issue saved. It will be sent when you reconnect.");
    goBack();
  });

  async function discardDraft(): Promise<void> {
    const { photos } = form.getValues();
    form.reset(emptyValues);
    await autosave.deleteDraft();
    await Promise.all(photos.map((photo) => deletePhotoFile(workspace, photo)));
  }

  const errorMessage = form.formState.errors.root?.message ?? autosave.errorMessage;
  return { form, errorMessage, submitReport, discardDraft };
}
