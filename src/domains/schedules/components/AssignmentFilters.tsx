import { type ReactNode, useState } from "react";

import {
  FilterPill,
  type Option,
  Pill,
  PillRow,
  QueryPlaceholder,
  SelectSheet,
} from "@/components";
import { useSiteOptions } from "@/domains/session";

import { type AssignmentFilter, PERIODS } from "../assignmentFilter";
import { useMemberOptions } from "../hooks/useMemberOptions";
import { useAssignableMembers } from "../queries";

interface AssignmentFiltersProps {
  filter: AssignmentFilter;
  onChange: (filter: AssignmentFilter) => void;
}

export function AssignmentFilters({ filter, onChange }: AssignmentFiltersProps): ReactNode {
  const siteOptions = useSiteOptions();
  const membersQuery = useAssignableMembers();
  const memberOptions = useMemberOptions(membersQuery.data);
  return (
    <PillRow>
      {filter.scheduleId ? (
        <Pill
          role="checkbox"
          label="This schedule"
          trailingIcon="close"
          isSelected
          onPress={() => onChange({ ...filter, scheduleId: undefined })}
        />
      ) : null}
      <SelectPill
        label="Person"
        clearLabel="Everyone"
        options={memberOptions}
        empty={<QueryPlaceholder query={membersQuery} />}
        value={filter.memberId}
        onChange={(memberId) => onChange({ ...filter, memberId })}
      />
      <FilterPill
        label="Sites"
        options={siteOptions}
        values={filter.siteIds}
        onChange={(siteIds) => onChange({ ...filter, siteIds })}
      />
      <SelectPill
        label="Due"
        clearLabel="Any day"
        options={PERIODS}
        value={filter.period}
        onChange={(period) => onChange({ ...filter, period })}
      />
    </PillRow>
  );
}

interface SelectPillProps<Value extends string> {
  label: string;
  /** The label of the option that removes the filter. */
  clearLabel: string;
  options: readonly Option<Value>[];
  empty?: ReactNode;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function SelectPill<Value extends string>(props: SelectPillProps<Value>): ReactNode {
  const { label, clearLabel, options, value, onChange } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pill
        role="button"
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet<Value | "">
        label={label}
        options={options.length > 0 ? [{ value: "", label: clearLabel }, ...options] : []}
        empty={props.empty}
        value={value ?? ""}
        onChange={(choice) => onChange(choice === "" ? undefined : choice)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
