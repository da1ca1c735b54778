import { type ReactNode, useState } from "react";
import { useWatch } from "react-hook-form";

import {
  Banner,
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  Screen,
  ScrollBody,
} from "@/components";
import { FirstSyncPlaceholder } from "@/domains/assignments";
import { FIELD_ROLES, RoleGuard, useSiteOptions, useWorkspaceState } from "@/domains/session";

import { ReportFields } from "../components/ReportFields";
import { hasReportContent, REPORT_DRAFT_NAME, reportDraftSchema, type ReportForm } from "../drafts";
import { useStoredDraft } from "../hooks/useDraft";
import { useReportForm } from "../hooks/useReportForm";

const TITLE = "Report issue";

export function ReportIssueScreen(): ReactNode {
  return (
    <RoleGuard roles={FIELD_ROLES}>
      <ReportLoader />
    </RoleGuard>
  );
}

function ReportLoader(): ReactNode {
  const query = useStoredDraft(REPORT_DRAFT_NAME, reportDraftSchema);
  const hasSynced = useWorkspaceState((state) => state.workingSet.cursor !== "");
  const hasSites = useSiteOptions().length > 0;
  const draft = query.data;
  if (hasSites && draft !== undefined) {
    return <ReportEditor draft={draft && hasReportContent(draft) ? draft : undefined} />;
  }
  return (
    <Screen title={TITLE}>
      <ScrollBody>
        {hasSites && <QueryPlaceholder query={query} />}
        {!hasSynced && <FirstSyncPlaceholder />}
        {hasSynced && !hasSites && (
          <EmptyState
            icon="storefront-outline"
            title="You have no site yet"
            message="An issue belongs to a site. An admin can add one and give you access."
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

function ReportEditor({ draft }: { draft: ReportForm | undefined }): ReactNode {
  const { form, errorMessage, submitReport, discardDraft } = useReportForm(draft);
  const hasContent = useWatch({ control: form.control, compute: hasReportContent });
  const [isRestored, setIsRestored] = useState(draft !== undefined);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function confirmDiscard(): Promise<void> {
    setIsDiscarding(false);
    setIsRestored(false);
    return discardDraft();
  }

  return (
    <Screen
      title={TITLE}
      subtitle={hasContent && !errorMessage ? "Draft saved on this phone" : undefined}
      headerRight={
        hasContent && (
          <IconButton
            icon="trash-outline"
            label="Discard draft"
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
      footer={
        <Button
          label="Send report"
          icon="send"
          flex={1}
          // The screen still takes taps while it closes.
          isDisabled={form.formState.isSubmitSuccessful}
          onPress={submitReport}
        />
      }
    >
      <ScrollBody>
        <Banner tone="danger" message={errorMessage} />
        {isRestored && (
          <Banner tone="primary" message="You started this report earlier. It hasn't been sent." />
        )}
        <ReportFields form={form} />
      </ScrollBody>
      <ConfirmSheet
        isOpen={isDiscarding}
        title="Discard this draft?"
        message="Its text and photos will be deleted from this phone."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={confirmDiscard}
        onClose={() => setIsDiscarding(false)}
      />
    </Screen>
  );
}
