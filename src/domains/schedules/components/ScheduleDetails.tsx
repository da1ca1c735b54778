import { type ReactNode, useState } from "react";

import type { Schedule } from "@/api";
import { PropertyRow, RowGroup } from "@/components";
import { useNowMs } from "@/domains/session";
import { formatDate, formatRecentTime } from "@/utils/dates";

import {
  describeAssignees,
  describeSites,
  describeWindowEnd,
  describeWindowStart,
} from "../descriptions";
import { NameListSheet } from "./NameListSheet";

export function ScheduleDetails({ schedule }: { schedule: Schedule }): ReactNode {
  const { summary, sites, assignees } = schedule;
  const { nextDueAt, endDate, windowBeforeMinutes, windowAfterMinutes } = summary;
  const [openList, setOpenList] = useState<"sites" | "assignees">();
  const nowMs = useNowMs();
  const closeList = (): void => setOpenList(undefined);
  return (
    <>
      <RowGroup>
        {nextDueAt && (
          <PropertyRow
            icon="time-outline"
            label="Next due"
            value={formatRecentTime(nextDueAt, summary.firstSite.timeZone, nowMs)}
          />
        )}
        <PropertyRow
          icon="storefront-outline"
          label="Sites"
          value={describeSites(summary)}
          onPress={summary.siteCount > 1 ? () => setOpenList("sites") : undefined}
        />
        <PropertyRow
          icon="people-outline"
          label="Assignees"
          value={describeAssignees(summary)}
          onPress={
            summary.assigneeCount > 1 && assignees.length > 0
              ? () => setOpenList("assignees")
              : undefined
          }
        />
        {summary.recurrence !== "once" && (
          <PropertyRow
            icon="calendar-outline"
            label="Start date"
            value={formatDate(summary.startDate)}
          />
        )}
        {endDate && (
          <PropertyRow icon="flag-outline" label="End date" value={formatDate(endDate)} />
        )}
        {windowBeforeMinutes !== undefined && (
          <PropertyRow
            icon="lock-open-outline"
            label="Opens"
            value={describeWindowStart(windowBeforeMinutes)}
          />
        )}
        {windowAfterMinutes !== undefined && (
          <PropertyRow
            icon="lock-closed-outline"
            label="Closes"
            value={describeWindowEnd(windowAfterMinutes)}
          />
        )}
      </RowGroup>
      <NameListSheet
        title="Sites"
        icon="storefront-outline"
        records={sites}
        isOpen={openList === "sites"}
        onClose={closeList}
      />
      <NameListSheet
        title="Assignees"
        icon="person-outline"
        records={assignees}
        isOpen={openList === "assignees"}
        onClose={closeList}
      />
    </>
  );
}
