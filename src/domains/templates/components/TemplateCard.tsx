import { router } from "expo-router";
import type { ReactNode } from "react";

import type { TemplateSummary } from "@/api";
import { Chip, ListCard } from "@/components";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/domains/assignments";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { getTemplateTitle, STATUS_CHIPS } from "../labels";

export function TemplateCard({ template }: { template: TemplateSummary }): ReactNode {
  const { id, category, status, stepCount, publishedVersion, hasDraft } = template;
  const details = [
    CATEGORY_LABELS[category],
    formatCount(stepCount, "step"),
    publishedVersion !== undefined && `Version\u00A0${publishedVersion}`,
  ];
  const editedChip = hasDraft ? <Chip {...STATUS_CHIPS.draft} label="Edited" /> : undefined;
  return (
    <ListCard
      title={getTemplateTitle(template)}
      subtitle={joinDetails(details)}
      icon={CATEGORY_ICONS[category]}
      tone={status === "archived" ? "neutral" : "primary"}
      trailing={status === "published" ? editedChip : <Chip {...STATUS_CHIPS[status]} />}
      onPress={() => router.navigate(`/manager/templates/${id}`)}
    />
  );
}
