import { XStack, YStack } from "@tamagui/stacks";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import type { RunVerification } from "@/api";
import { Banner, Card, Divider, ListCard, SectionLabel, Text } from "@/components";
import { formatCount } from "@/utils/numbers";

import type { Report } from "../report";
import { listReportDetails } from "../reportDetails";

interface RecordDetailsProps {
  report: Report;
  verificationQuery: UseQueryResult<RunVerification>;
  onOpenChangeLog: () => void;
}

export function RecordDetails({
  report,
  verificationQuery,
  onOpenChangeLog,
}: RecordDetailsProps): ReactNode {
  return (
    <>
      <SectionLabel>Record</SectionLabel>
      <Card>
        {listReportDetails(report).map(({ label, value }) => (
          <XStack
            key={label}
            accessible
            flexWrap="wrap"
            justifyContent="space-between"
            columnGap="md"
          >
            <Text variant="small" color="secondary">
              {label}
            </Text>
            <Text variant="small">{value}</Text>
          </XStack>
        ))}
        {report.digest && (
          <>
            <Divider />
            <YStack gap="xs">
              <Text variant="small" color="secondary">
                Digest of the answers and photos (SHA-256)
              </Text>
              <Text variant="caption" userSelect="text" isFigure>
                {report.digest}
              </Text>
            </YStack>
            <VerificationBanner query={verificationQuery} />
          </>
        )}
      </Card>
      <ListCard
        icon="time-outline"
        title="See every change"
        subtitle="Who changed what, and when"
        onPress={onOpenChangeLog}
      />
    </>
  );
}

function VerificationBanner({ query }: { query: UseQueryResult<RunVerification> }): ReactNode {
  if (!query.data) {
    return query.isError ? (
      <Banner
        tone="warning"
        message="Couldn't check this against the audit log."
        action={{ label: "Check again", onPress: query.refetch }}
      />
    ) : (
      <Banner tone="neutral" icon="shield-outline" message="Checking this against the audit log…" />
    );
  }
  const { verified, pendingPhotoCount } = query.data;
  if (!verified) return <Banner tone="danger" message="Not verified: the audit log differs." />;
  const pendingText =
    pendingPhotoCount > 0
      ? ` Still to be uploaded: ${formatCount(pendingPhotoCount, "photo")}.`
      : "";
  return (
    <Banner
      tone="primary"
      icon="shield-checkmark"
      message={`The stored answers, score and photos match the audit log.${pendingText}`}
    />
  );
}
