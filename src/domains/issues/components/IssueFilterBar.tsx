import { XStack, YStack } from "@tamagui/stacks";
import type { ReactNode } from "react";

import type { IssueStatus } from "@/api";
import { FilterPill, Pill, PillRow } from "@/components";
import { useSiteOptions } from "@/domains/session";

import type { IssueFilter } from "../issueLists";
import { SEVERITY_OPTIONS } from "../labels";
import { UNRESOLVED_STATUSES } from "../statusRules";

/** The two that need a manager come first, so that they are in view on a narrow phone. */
const STATUS_CHOICES: { label: string; statuses: IssueStatus[] }[] = [
  { label: "Unresolved", statuses: UNRESOLVED_STATUSES },
  { label: "To verify", statuses: ["resolved"] },
  { label: "Open", statuses: ["open"] },
  { label: "In progress", statuses: ["in_progress"] },
  { label: "Verified", statuses: ["verified"] },
];

interface IssueFilterBarProps {
  filter: IssueFilter;
  onChange: (filter: IssueFilter) => void;
}

export function IssueFilterBar({ filter, onChange }: IssueFilterBarProps): ReactNode {
  const siteOptions = useSiteOptions({ includeDeactivated: true });
  return (
    <YStack gap="xs" paddingHorizontal="gutter" paddingTop="md">
      <PillRow>
        <XStack role="radiogroup" aria-label="Status" gap="sm">
          {STATUS_CHOICES.map(({ label, statuses }) => (
            <Pill
              key={label}
              label={label}
              isSelected={statuses === filter.statuses}
              onPress={() => onChange({ ...filter, statuses })}
            />
          ))}
        </XStack>
      </PillRow>
      <PillRow>
        <Pill
          role="checkbox"
          label="Mine"
          isSelected={filter.mine}
          onPress={() => onChange({ ...filter, mine: !filter.mine })}
        />
        {siteOptions.length > 1 && (
          <FilterPill
            label="Site"
            options={siteOptions}
            values={filter.sites}
            onChange={(sites) => onChange({ ...filter, sites })}
          />
        )}
        <FilterPill
          label="Severity"
          options={SEVERITY_OPTIONS}
          values={filter.severities}
          onChange={(severities) => onChange({ ...filter, severities })}
        />
      </PillRow>
    </YStack>
  );
}
