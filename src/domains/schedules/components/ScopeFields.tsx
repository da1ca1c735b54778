import { type ReactNode, useMemo } from "react";

import type { Schedule } from "@/api";
import { Card, MultiSelectField, SelectField } from "@/components";
import { CATEGORY_LABELS } from "@/domains/assignments";
import { useSiteOptions, useWorkspaceState } from "@/domains/session";
import { formatCount } from "@/utils/numbers";

import { useScheduleField } from "../hooks/useScheduleField";
import { addMissingOptions } from "../options";
import { AssigneesField } from "./AssigneesField";

interface ScopeFieldsProps {
  /** The saved schedule, when one is being edited. */
  schedule: Schedule | undefined;
}

/** The checklist, sites and assignees of a schedule. */
export function ScopeFields({ schedule }: ScopeFieldsProps): ReactNode {
  return (
    <Card gap="gutter">
      <TemplateField schedule={schedule} />
      <SitesField schedule={schedule} />
      <AssigneesField savedAssignees={schedule?.assignees} />
    </Card>
  );
}

function TemplateField({ schedule }: ScopeFieldsProps): ReactNode {
  const field = useScheduleField("templateId");
  const templates = useWorkspaceState((state) => state.workingSet.templates);
  const options = addMissingOptions(
    templates.map(({ id, name, category, stepCount }) => ({
      value: id,
      label: name,
      description: `${CATEGORY_LABELS[category]} · ${formatCount(stepCount, "step")}`,
    })),
    schedule ? [{ id: schedule.summary.templateId, name: schedule.summary.templateName }] : [],
    "Archived"
  );
  return (
    <SelectField {...field} label="Checklist" placeholder="Choose a checklist" options={options} />
  );
}

function SitesField({ schedule }: ScopeFieldsProps): ReactNode {
  const { value, ...field } = useScheduleField("siteIds", ["assigneeIds"]);
  const activeOptions = useSiteOptions();
  const options = useMemo(
    () => addMissingOptions(activeOptions, schedule?.sites ?? [], "Deactivated"),
    [activeOptions, schedule]
  );
  return (
    <MultiSelectField
      {...field}
      label="Sites"
      placeholder="Choose sites"
      options={options}
      values={value}
    />
  );
}
