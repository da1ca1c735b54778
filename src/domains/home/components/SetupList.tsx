import { router } from "expo-router";
import type { ReactNode } from "react";

import { Chip, ListRow, RowGroup, SectionLabel } from "@/components";
import { ADMIN_ROLES, useHasRole, useWorkspaceState } from "@/domains/session";

import { useSetupProgress } from "../queries";

const ADMIN_TASKS = [
  {
    key: "hasSite",
    title: "Add a site",
    subtitle: "A store, depot or factory",
    icon: "storefront-outline",
    path: "/admin/sites/new",
  },
  {
    key: "hasTeam",
    title: "Invite your team",
    subtitle: "The people who run the checks",
    icon: "people-outline",
    path: "/admin/members/invite",
  },
] as const;

const MANAGER_TASKS = [
  {
    key: "hasTemplate",
    title: "Create a checklist",
    subtitle: "Write it or import a procedure",
    icon: "list-outline",
    path: "/manager/templates",
  },
  {
    key: "hasSchedule",
    title: "Schedule it",
    subtitle: "Choose who does it and when",
    icon: "calendar-outline",
    path: "/manager/schedules/new",
  },
] as const;

/** Guides an admin or manager until their sites have a first schedule. */
export function SetupList(): ReactNode {
  const hasSite = useWorkspaceState((state) => state.workingSet.sites.length > 0);
  const hasTemplate = useWorkspaceState((state) => state.workingSet.templates.length > 0);
  const tasks = [...(useHasRole(ADMIN_ROLES) ? ADMIN_TASKS : []), ...MANAGER_TASKS];
  const { data } = useSetupProgress();
  const isSetUp = data ? data.hasSchedule : hasSite && hasTemplate;
  if (isSetUp) return null;

  const progress = { hasSite, hasTemplate, hasTeam: false, hasSchedule: false, ...data };
  const doneCount = tasks.filter(({ key }) => progress[key]).length;
  return (
    <>
      <SectionLabel>{`Get set up · ${doneCount} of ${tasks.length} done`}</SectionLabel>
      <RowGroup>
        {tasks.map(({ key, title, subtitle, icon, path }) => (
          <ListRow
            key={key}
            title={title}
            subtitle={progress[key] ? undefined : subtitle}
            icon={icon}
            tone={progress[key] ? "success" : "primary"}
            trailing={
              progress[key] ? (
                <Chip label="Done" tone="success" icon="checkmark-circle" />
              ) : undefined
            }
            onPress={() => router.navigate(path)}
          />
        ))}
      </RowGroup>
    </>
  );
}
