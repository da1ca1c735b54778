import type { ReactNode } from "react";

import { type AssignmentDetailPage, type AssignmentRange, describeError } from "@/api";
import { Banner, DateField, QueryPlaceholder, SelectField } from "@/components";
import { useNowMs, useSiteOptions } from "@/domains/session";
import { getLocalDate, shiftDate } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";

import { CHANGE_ERROR_MESSAGES, MAX_RANGE_DAYS_AHEAD } from "../assignmentChange";
import { useRangePreview } from "../assignmentQueries";
import { useMemberOptions } from "../hooks/useMemberOptions";
import { useAssignableMembers } from "../queries";

/** Schedules issue their assignments this far ahead. */
const ISSUED_DAYS_AHEAD = 14;

interface RangeFieldsProps {
  range: AssignmentRange;
  onChange: (changes: Partial<AssignmentRange>) => void;
}

export function RangeFields({ range, onChange }: RangeFieldsProps): ReactNode {
  const membersQuery = useAssignableMembers();
  const memberOptions = useMemberOptions(membersQuery.data);
  const siteOptions = useSiteOptions();
  const today = getLocalDate(useNowMs());
  const maximumDate = shiftDate(today, MAX_RANGE_DAYS_AHEAD);
  return (
    <>
      <SelectField
        label="Person"
        options={membersQuery.data ? [{ value: "", label: "Everyone" }, ...memberOptions] : []}
        empty={<QueryPlaceholder query={membersQuery} />}
        value={range.memberId ?? ""}
        onChange={(memberId) => onChange({ memberId: memberId || undefined })}
      />
      <SelectField
        label="Site"
        options={[{ value: "", label: "All sites" }, ...siteOptions]}
        value={range.siteId ?? ""}
        onChange={(siteId) => onChange({ siteId: siteId || undefined })}
      />
      <DateField
        label="First day"
        mode="date"
        value={range.from}
        maximumDate={maximumDate}
        onChange={(from) => onChange({ from, to: from > range.to ? from : range.to })}
      />
      <DateField
        label="Last day"
        mode="date"
        value={range.to}
        minimumDate={range.from}
        maximumDate={maximumDate}
        onChange={(to) => onChange({ from: range.from, to })}
      />
      {range.memberId || range.siteId ? (
        <RangeSummary
          range={range}
          hasUnissuedDates={range.to > shiftDate(today, ISSUED_DAYS_AHEAD)}
        />
      ) : (
        <Banner tone="neutral" message="Choose a person, a site or both." />
      )}
    </>
  );
}

function RangeSummary({
  range,
  hasUnissuedDates,
}: {
  range: AssignmentRange;
  hasUnissuedDates: boolean;
}): ReactNode {
  const { data, error } = useRangePreview(range);
  if (error) return <Banner tone="warning" message={describeError(error, CHANGE_ERROR_MESSAGES)} />;
  return (
    <Banner
      tone="primary"
      message={data ? describeAffectedWork(data, hasUnissuedDates) : "Counting assignments…"}
    />
  );
}

function describeAffectedWork(
  { items, nextCursor }: AssignmentDetailPage,
  hasUnissuedDates: boolean
): string {
  const count = `${nextCursor ? "over " : ""}${formatCount(items.length, "assignment")}`;
  return hasUnissuedDates
    ? `This affects ${count}, and those still to be issued for these dates.`
    : `This affects ${count}.`;
}
