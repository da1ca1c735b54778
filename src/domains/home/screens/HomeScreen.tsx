import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

import { Button, LastUpdatedCaption, List, PillGroup, SectionLabel } from "@/components";
import {
  buildWorkList,
  FirstSyncPlaceholder,
  type WorkItem,
  type WorkList,
} from "@/domains/assignments";
import { NotificationPrompt } from "@/domains/notifications";
import {
  MANAGER_ROLES,
  TabScreen,
  useNowMs,
  useSyncLoop,
  useWorkspaceState,
} from "@/domains/session";
import { formatDate, getLocalDate } from "@/utils/dates";

import { DaySummary } from "../components/DaySummary";
import { DiscardSheet } from "../components/DiscardSheet";
import { HomeEmptyState } from "../components/HomeEmptyState";
import { SetupList } from "../components/SetupList";
import { UpcomingCard, WorkCard } from "../components/WorkCard";
import { useRunsWhileFocused } from "../hooks/useRunsWhileFocused";
import { type HomeRow, listTodayRows, listUpcomingRows } from "../rows";

/** On a narrower screen the footer's buttons share a line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 380;

const LIST_OPTIONS = [
  { value: "today", label: "Today" },
  { value: "upcoming", label: "Upcoming" },
] as const;

export function HomeScreen(): ReactNode {
  const syncLoop = useSyncLoop();
  const nowMs = useNowMs();
  const workingSet = useWorkspaceState((state) => state.workingSet);
  const runs = useRunsWhileFocused();
  const isStale = useWorkspaceState((state) => state.syncStatus.failure !== undefined);
  const [selectedList, setSelectedList] = useState<keyof WorkList>("today");
  const [itemToDiscard, setItemToDiscard] = useState<WorkItem>();

  const workList = useMemo(
    () => buildWorkList({ workingSet, runs }, nowMs),
    [workingSet, runs, nowMs]
  );
  const today = getLocalDate(nowMs);
  const hasSynced = workingSet.cursor !== "";
  const hasUpcoming = workList.upcoming.length > 0;
  const isUpcomingShown = hasUpcoming && selectedList === "upcoming";

  function renderRow(row: HomeRow): ReactNode {
    if (row.kind === "heading") return <SectionLabel>{row.title}</SectionLabel>;
    if (isUpcomingShown) return <UpcomingCard item={row.item} />;
    return <WorkCard item={row.item} nowMs={nowMs} onDiscard={setItemToDiscard} />;
  }

  return (
    <TabScreen title="Today" subtitle={formatDate(today, "EEEE d MMMM")} footer={<HomeButtons />}>
      <List
        items={
          isUpcomingShown
            ? listUpcomingRows(workList.upcoming, today)
            : listTodayRows(workList.today)
        }
        getKey={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        header={
          (hasUpcoming || workList.today.length > 0) && (
            <>
              <DaySummary workList={workList} nowMs={nowMs} />
              <NotificationPrompt />
              {hasUpcoming && (
                <PillGroup
                  label="Show"
                  options={LIST_OPTIONS}
                  value={selectedList}
                  onChange={setSelectedList}
                />
              )}
            </>
          )
        }
        empty={
          hasSynced ? (
            <HomeEmptyState nextItem={workList.upcoming[0]} nowMs={nowMs} />
          ) : (
            <FirstSyncPlaceholder />
          )
        }
        footer={
          hasSynced && (
            <>
              {MANAGER_ROLES.includes(workingSet.profile.role) && <SetupList />}
              {isStale && <LastUpdatedCaption updatedAt={workingSet.serverTime} nowMs={nowMs} />}
            </>
          )
        }
        onRefresh={() => syncLoop.syncNow()}
      />
      {itemToDiscard && (
        <DiscardSheet item={itemToDiscard} onClose={() => setItemToDiscard(undefined)} />
      )}
    </TabScreen>
  );
}

function HomeButtons(): ReactNode {
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <>
      <Button
        label="Start checklist"
        variant="secondary"
        icon={hasIcons ? "add" : undefined}
        flex={1}
        onPress={() => router.navigate("/runs/start")}
      />
      <Button
        label="Report issue"
        icon={hasIcons ? "warning-outline" : undefined}
        flex={1}
        onPress={() => router.navigate("/issues/new")}
      />
    </>
  );
}
