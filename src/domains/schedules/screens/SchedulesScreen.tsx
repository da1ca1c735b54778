import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { type ScheduleStatus, zScheduleStatus } from "@/api";
import {
  Button,
  EmptyState,
  FilterPill,
  PagedList,
  PillGroup,
  PillRow,
  Screen,
  SearchField,
  useSearch,
} from "@/components";
import { useSiteOptions } from "@/domains/session";

import { ScheduleCard } from "../components/ScheduleCard";
import { SCHEDULE_STATUS_CHIPS } from "../components/ScheduleStatusChip";
import { useSchedules } from "../queries";

const STATUS_OPTIONS = zScheduleStatus.options.map((value) => ({
  value,
  label: SCHEDULE_STATUS_CHIPS[value].label,
}));

const EMPTY_TEXT: Record<ScheduleStatus, { title: string; message: string }> = {
  active: {
    title: "No active schedules",
    message: "Add a schedule to send a checklist to your people, once or on repeat.",
  },
  paused: {
    title: "No paused schedules",
    message: "A schedule that you pause waits here until you resume it.",
  },
  ended: {
    title: "No ended schedules",
    message: "A schedule moves here when you end it or its last date passes.",
  },
};

export function SchedulesScreen(): ReactNode {
  const [status, setStatus] = useState<ScheduleStatus>("active");
  const [siteIds, setSiteIds] = useState<string[]>([]);
  const { search, searchText, setSearchText } = useSearch();
  const siteOptions = useSiteOptions();
  const sites = siteIds.length > 0 ? siteIds : undefined;
  const query = useSchedules({ status, search, sites });

  return (
    <Screen
      title="Schedules"
      needsConnection
      footer={
        <Button
          label="New schedule"
          icon="add"
          flex={1}
          onPress={() => router.navigate("/manager/schedules/new")}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(summary) => summary.id}
        renderItem={(summary) => <ScheduleCard summary={summary} />}
        header={
          <>
            <SearchField label="Search schedules" value={searchText} onChangeText={setSearchText} />
            <PillRow>
              <PillGroup
                label="Status"
                options={STATUS_OPTIONS}
                value={status}
                onChange={setStatus}
              />
              {siteOptions.length > 1 && (
                <FilterPill
                  label="Sites"
                  options={siteOptions}
                  values={siteIds}
                  onChange={setSiteIds}
                />
              )}
            </PillRow>
          </>
        }
        empty={
          search || sites ? (
            <EmptyState
              icon="search"
              tone="neutral"
              title="No matching schedules"
              message="Try a different checklist name, status or site."
            />
          ) : (
            <EmptyState icon="calendar-outline" {...EMPTY_TEXT[status]} />
          )
        }
      />
    </Screen>
  );
}
