import { XStack, YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import type { TemplateChange, TemplateDraft, TemplateSummary, TemplateVersionSummary } from "@/api";
import {
  Button,
  Card,
  Chip,
  type ChipProps,
  Divider,
  IconCircle,
  type IconName,
  List,
  Sheet,
  Text,
} from "@/components";
import type { Tone } from "@/theme";
import { formatDate, getLocalDate } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { describeChange, STATUS_CHIPS } from "../labels";

const MAX_INLINE_CHANGE_COUNT = 4;
const CHANGE_ICONS: Record<TemplateChange["kind"], { icon: IconName; tone: Tone }> = {
  added: { icon: "add", tone: "success" },
  removed: { icon: "remove", tone: "danger" },
  changed: { icon: "pencil", tone: "primary" },
};

export function DraftVersionCard({
  draft,
  summary,
}: {
  draft: TemplateDraft;
  summary: TemplateSummary;
}): ReactNode {
  return (
    <VersionCard
      number={draft.version}
      chip={STATUS_CHIPS.draft}
      details={[
        `Edited ${formatDate(getLocalDate(summary.updatedAt))} by ${summary.updatedByName}`,
      ]}
      changes={draft.changes}
    />
  );
}

export function PublishedVersionCard({
  version,
  isCurrent,
}: {
  version: TemplateVersionSummary;
  isCurrent: boolean;
}): ReactNode {
  const { publishedAt, publishedByName, stepCount, upcomingAssignmentCount } = version;
  const counts = [
    formatCount(stepCount, "step"),
    upcomingAssignmentCount > 0 && formatCount(upcomingAssignmentCount, "upcoming assignment"),
  ];
  return (
    <VersionCard
      // A recycled list row must not keep another version's sheet open.
      key={version.id}
      number={version.version}
      chip={isCurrent ? { ...STATUS_CHIPS.published, label: "Current" } : undefined}
      details={[
        `Published ${formatDate(getLocalDate(publishedAt))} by ${publishedByName}`,
        joinDetails(counts),
      ]}
      changes={version.changes}
    />
  );
}

interface VersionCardProps {
  number: number;
  chip: ChipProps | undefined;
  details: string[];
  changes: TemplateChange[];
}

function VersionCard({ number, chip, details, changes }: VersionCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `Version ${number}`;
  return (
    <Card role="group" aria-label={title}>
      <YStack>
        <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" gap="sm">
          <Text variant="strong">{title}</Text>
          {chip && <Chip {...chip} />}
        </XStack>
        <Text variant="small" color="secondary" marginTop="xs">
          {details.join("\n")}
        </Text>
      </YStack>
      {changes.length > 0 && <Divider />}
      {changes.slice(0, MAX_INLINE_CHANGE_COUNT).map((change, index) => (
        <ChangeRow key={index} change={change} />
      ))}
      {changes.length > MAX_INLINE_CHANGE_COUNT && (
        <Button
          label={`Show all ${formatCount(changes.length, "change")}`}
          variant="link"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet
          isOpen
          isFullHeight
          title={`Changes in version ${number}`}
          onClose={() => setIsSheetOpen(false)}
        >
          <List
            items={[...changes.entries()]}
            getKey={([index]) => String(index)}
            renderItem={([, change]) => <ChangeRow change={change} />}
          />
        </Sheet>
      )}
    </Card>
  );
}

function ChangeRow({ change }: { change: TemplateChange }): ReactNode {
  return (
    <XStack alignItems="center" gap="md">
      <IconCircle {...CHANGE_ICONS[change.kind]} size={32} />
      <YStack flex={1}>
        <Text variant="small" numberOfLines={2}>
          {change.label || "Untitled"}
        </Text>
        <Text variant="caption" color="secondary">
          {describeChange(change)}
        </Text>
      </YStack>
    </XStack>
  );
}
