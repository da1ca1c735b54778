import { XStack, YStack } from "@tamagui/stacks";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { type ChangeLogEntry, getProblem } from "@/api";
import { Card, EmptyState, IconCircle, PagedList, Screen, Text } from "@/components";
import { PhotoThumbnail } from "@/domains/photos";
import { RUN_FLAG_LABELS } from "@/domains/reports";
import { toServerPhotoView } from "@/sync";
import { getZoneCity } from "@/utils/dates";

import {
  CHANGE_KINDS,
  describeEntry,
  describeEntryTime,
  describeFieldChange,
} from "../changeSentences";
import { type ChangeSubject, useChangeLog } from "../queries";

export function RunChangesScreen(): ReactNode {
  return <ChangeLogScreen subject="run" />;
}

export function IssueChangesScreen(): ReactNode {
  return <ChangeLogScreen subject="issue" />;
}

function ChangeLogScreen({ subject }: { subject: ChangeSubject }): ReactNode {
  const query = useChangeLog(subject, useLocalSearchParams<{ id: string }>().id);
  const log = query.data?.pages[0];
  const isUnsynced = getProblem(query.error)?.status === 404;
  return (
    <Screen title="Change log" subtitle={log?.title} needsConnection>
      <PagedList
        query={query}
        fallbackItems={isUnsynced ? [] : undefined}
        header={
          log && (
            <Text variant="small" color="secondary">
              {`${log.siteName} · Newest first, in ${getZoneCity(log.siteTimeZone)} time`}
            </Text>
          )
        }
        getKey={(entry) => entry.id}
        renderItem={(entry) => log && <ChangeCard entry={entry} timeZone={log.siteTimeZone} />}
        empty={
          <EmptyState
            icon="time-outline"
            tone="neutral"
            title="No changes yet"
            message="Each change is listed here once it has synced."
          />
        }
      />
    </Screen>
  );
}

function ChangeCard({ entry, timeZone }: { entry: ChangeLogEntry; timeZone: string }): ReactNode {
  const { icon, tone, explanation } = CHANGE_KINDS[entry.kind];
  const remarks = [explanation, ...entry.flags.map((flag) => RUN_FLAG_LABELS[flag])]
    .filter(Boolean)
    .join(" ");
  return (
    <Card>
      <XStack gap="md">
        <IconCircle icon={icon} tone={tone} size={32} />
        <YStack flex={1} gap="xs">
          <Text variant="label">{describeEntry(entry)}</Text>
          {entry.changes.map((change) => (
            <Text key={change.field} variant="small">
              {describeFieldChange(change)}
            </Text>
          ))}
          {remarks ? (
            <Text variant="small" color="warning">
              {remarks}
            </Text>
          ) : null}
          <Text variant="caption" color="secondary">
            {describeEntryTime(entry, timeZone)}
          </Text>
        </YStack>
        {entry.photo && <PhotoThumbnail photo={toServerPhotoView(entry.photo)} />}
      </XStack>
    </Card>
  );
}
