import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { LiveSite } from "@/api";
import { Chip, Icon, ProgressBar, Text, Touchable } from "@/components";

import { countAssignments, describeSiteProgress, getSiteChip } from "../descriptions";

/** Below this width for the name, the chip moves to a line of its own. */
const MIN_NAME_WIDTH = 120;

interface SiteSummaryProps {
  site: LiveSite;
  deviceDate: string;
  isExpanded: boolean;
  onToggle: () => void;
}

export function SiteSummary({
  site,
  deviceDate,
  isExpanded,
  onToggle,
}: SiteSummaryProps): ReactNode {
  const { completed, inProgress, overdue, notStarted } = site.counts;
  const assignmentCount = countAssignments(site.counts);
  const chip = isExpanded ? undefined : getSiteChip(site);
  const hasRows = site.rows.length > 0;
  const content = (
    <YStack gap="md" paddingTop="gutter" paddingBottom="sm">
      <XStack alignItems="center" gap="sm">
        <XStack flex={1} alignItems="center" flexWrap="wrap" columnGap="sm" rowGap="xs">
          <YStack flexGrow={1} flexShrink={1} flexBasis={MIN_NAME_WIDTH}>
            <Text variant="strong" numberOfLines={2}>
              {site.name}
            </Text>
            <Text variant="small" color="secondary">
              {describeSiteProgress(site, deviceDate)}
            </Text>
          </YStack>
          {chip && <Chip {...chip} />}
        </XStack>
        {hasRows && (
          <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="secondary" />
        )}
      </XStack>
      {assignmentCount > 0 && (
        <ProgressBar
          label={`${inProgress} in progress, ${overdue} overdue, ${notStarted} not started`}
          total={assignmentCount}
          segments={[
            { value: completed, tone: "success" },
            { value: inProgress, tone: "primary" },
            { value: overdue, tone: "danger" },
          ]}
        />
      )}
    </YStack>
  );
  if (!hasRows) return content;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle}>
      {content}
    </Touchable>
  );
}
