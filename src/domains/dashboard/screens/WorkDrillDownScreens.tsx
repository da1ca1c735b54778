import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import {
  type DashboardAssignmentFilter,
  type DashboardRunFilter,
  listDashboardAssignments,
  listDashboardRuns,
  type WorkRecord,
  zDashboardAssignmentFilter,
  zDashboardRunFilter,
} from "@/api";
import { type Option, PillGroup } from "@/components";
import { WorkCard } from "@/domains/history";

import { DrillDownScreen } from "../components/DrillDownScreen";
import { useDrillDownScope } from "../drillDown";
import { useDrillDownPages } from "../queries";

const ASSIGNMENT_FILTERS: Option<DashboardAssignmentFilter>[] = [
  { value: "due", label: "All due" },
  { value: "completed", label: "Completed" },
  { value: "overdue", label: "Overdue" },
  { value: "on_time", label: "On time" },
  { value: "late", label: "Late" },
];
const RUN_FILTERS: Option<DashboardRunFilter>[] = [
  { value: "scored", label: "Scored audits" },
  { value: "passed", label: "Passed" },
  { value: "failed", label: "Failed" },
];
const WORK_ROW_PROPS = {
  getKey: (work: WorkRecord) => work.id,
  renderItem: (work: WorkRecord) => <WorkCard work={work} />,
};

function setFilter(filter: string): void {
  router.setParams({ filter });
}

export function AssignmentsDrillDownScreen(): ReactNode {
  const filter = zDashboardAssignmentFilter.catch("due").parse(useLocalSearchParams().filter);
  const query = useDrillDownPages("assignments", listDashboardAssignments<true>, {
    ...useDrillDownScope(),
    filter,
  });
  const filters = (
    <PillGroup label="Show" options={ASSIGNMENT_FILTERS} value={filter} onChange={setFilter} />
  );
  return (
    <DrillDownScreen title="Assignments" query={query} filters={filters} {...WORK_ROW_PROPS} />
  );
}

export function RunsDrillDownScreen(): ReactNode {
  const filter = zDashboardRunFilter.catch("scored").parse(useLocalSearchParams().filter);
  const query = useDrillDownPages("runs", listDashboardRuns<true>, {
    ...useDrillDownScope(),
    filter,
  });
  const filters = (
    <PillGroup label="Show" options={RUN_FILTERS} value={filter} onChange={setFilter} />
  );
  return <DrillDownScreen title="Results" query={query} filters={filters} {...WORK_ROW_PROPS} />;
}
