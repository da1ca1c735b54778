import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button, EmptyState, PagedList, Screen } from "@/components";
import { useNowMs } from "@/domains/session";
import { getLocalDate } from "@/utils/dates";

import { CHANGE_KINDS, type ChangeKind } from "../assignmentChange";
import {
  type AssignmentFilter,
  buildDefaultRange,
  buildListQuery,
  hasActiveFilter,
} from "../assignmentFilter";
import { useUpcomingAssignments } from "../assignmentQueries";
import { AssignmentCard } from "../components/AssignmentCard";
import { AssignmentFilters } from "../components/AssignmentFilters";
import { RangeChangeSheet } from "../components/RangeChangeSheet";

export function AssignmentsScreen(): ReactNode {
  const { memberId, scheduleId } = useLocalSearchParams<{
    memberId?: string;
    scheduleId?: string;
  }>();
  const [filter, setFilter] = useState<AssignmentFilter>({ siteIds: [], memberId, scheduleId });
  const [openSheet, setOpenSheet] = useState<ChangeKind>();
  const nowMs = useNowMs();
  const today = getLocalDate(nowMs);
  const query = useUpcomingAssignments(buildListQuery(filter, today));

  const emptyState = hasActiveFilter(filter) ? (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No matching assignments"
      message="Nothing upcoming matches these filters."
      action={{
        label: "Clear filters",
        variant: "secondary",
        onPress: () => setFilter({ siteIds: [] }),
      }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title="Nothing is coming up"
      message="Schedules issue their assignments 14 days ahead."
      action={{
        label: "New schedule",
        icon: "add",
        onPress: () => router.navigate("/manager/schedules/new"),
      }}
    />
  );
  const hasNoWork = !hasActiveFilter(filter) && query.data?.pages[0]?.items.length === 0;
  // A range covers every schedule, so it is not offered while the list shows only one.
  const footer = !filter.scheduleId && !hasNoWork && (
    <>
      <Button
        label="Cancel work"
        variant="secondary"
        flex={1}
        onPress={() => setOpenSheet("cancel")}
      />
      <Button label="Reassign" flex={1} onPress={() => setOpenSheet("reassign")} />
    </>
  );
  return (
    <Screen title="Assignments" subtitle="Upcoming, soonest first" needsConnection footer={footer}>
      <PagedList
        query={query}
        getKey={(detail) => detail.assignment.id}
        renderItem={(detail) => <AssignmentCard detail={detail} nowMs={nowMs} />}
        header={<AssignmentFilters filter={filter} onChange={setFilter} />}
        empty={emptyState}
      />
      {CHANGE_KINDS.map((kind) => (
        <RangeChangeSheet
          key={kind}
          kind={kind}
          defaultRange={buildDefaultRange(filter, today)}
          isOpen={openSheet === kind}
          onClose={() => setOpenSheet(undefined)}
        />
      ))}
    </Screen>
  );
}
