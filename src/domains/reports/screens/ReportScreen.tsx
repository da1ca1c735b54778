import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";

import {
  IconButton,
  List,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  StaleDataBanner,
} from "@/components";
import { MANAGER_ROLES, useHasRole, useSyncLoop } from "@/domains/session";

import { CorrectionSheet } from "../components/CorrectionSheet";
import { RecordDetails } from "../components/RecordDetails";
import { ReportActions } from "../components/ReportActions";
import { ReportListRow } from "../components/ReportListRow";
import { ReportNotices } from "../components/ReportNotices";
import { ReportSummary } from "../components/ReportSummary";
import { useReport } from "../hooks/useReport";
import { useRunVerification } from "../queries";
import type { ReportStep } from "../report";
import { listReportRows } from "../reportRows";

export function ReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A tapped notification can change the ID while a correction of the previous run is open.
  return <ReportView key={id} runId={id} />;
}

function ReportView({ runId }: { runId: string }): ReactNode {
  const { report, otherCompletion, syncState, query } = useReport(runId);
  const verificationQuery = useRunVerification(runId);
  const syncLoop = useSyncLoop();
  const isManager = useHasRole(MANAGER_ROLES);
  const [stepToCorrect, setStepToCorrect] = useState<ReportStep>();
  const rows = useMemo(() => (report ? listReportRows(report) : []), [report]);

  if (!report) {
    return (
      <Screen title="Report" needsConnection>
        <ScrollBody>
          <QueryPlaceholder query={query} />
        </ScrollBody>
      </Screen>
    );
  }

  const isVerified = verificationQuery.data?.verified;
  const onCorrect = isManager && report.receivedAt ? setStepToCorrect : undefined;
  const openChangeLog = (): void => router.push(`/runs/${runId}/changes`);

  async function refreshReport(): Promise<void> {
    if (syncState !== "synced") await syncLoop.requestSync();
    await query.refetch();
  }

  return (
    <Screen
      title={report.completedAt ? "Report" : "Progress"}
      subtitle={`${report.templateName} · v${report.templateVersion}`}
      headerRight={<IconButton icon="time-outline" label="Change log" onPress={openChangeLog} />}
      footer={report.completedAt && <ReportActions report={report} />}
    >
      <List
        items={rows}
        rowGap={0}
        getKey={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={(row) => <ReportListRow row={row} report={report} onCorrect={onCorrect} />}
        onRefresh={refreshReport}
        header={
          <>
            <StaleDataBanner query={query} />
            <ReportNotices
              flags={report.flags}
              syncState={syncState}
              otherCompletion={otherCompletion}
              hasMismatch={isVerified === false}
            />
            <ReportSummary report={report} syncState={syncState} isVerified={isVerified} />
          </>
        }
        footer={
          <RecordDetails
            report={report}
            verificationQuery={verificationQuery}
            onOpenChangeLog={openChangeLog}
          />
        }
      />
      {stepToCorrect && (
        <CorrectionSheet
          runId={runId}
          reportStep={stepToCorrect}
          onClose={() => setStepToCorrect(undefined)}
        />
      )}
    </Screen>
  );
}
