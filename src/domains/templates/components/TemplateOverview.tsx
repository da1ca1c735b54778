import { XStack } from "@tamagui/stacks";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import type { TemplateContent, TemplateDetail } from "@/api";
import {
  Banner,
  Card,
  Chip,
  FigureStrip,
  ListRow,
  RowGroup,
  SectionLabel,
  Text,
} from "@/components";
import { CATEGORY_ICONS, CATEGORY_LABELS } from "@/domains/assignments";
import { formatCount, formatScore } from "@/utils/numbers";

import { useUnsentDrafts } from "../hooks/useUnsentDrafts";
import { getTemplateTitle, STATUS_CHIPS } from "../labels";
import type { TemplateAction } from "../queries";
import { TemplateActionSheet } from "./TemplateActionSheet";
import { DraftVersionCard } from "./VersionCards";

interface TemplateOverviewProps {
  detail: TemplateDetail;
  onPreview: (content: TemplateContent | undefined) => void;
}

/** Everything on a template's page above its published versions. */
export function TemplateOverview({ detail, onPreview }: TemplateOverviewProps): ReactNode {
  const { summary, draft, published, outdatedAssignmentCount } = detail;
  const [action, setAction] = useState<TemplateAction>();
  const hasUnsentDraft = useUnsentDrafts().some(({ templateId }) => templateId === summary.id);
  const content = draft?.content ?? published?.content;
  return (
    <>
      {summary.status === "archived" && (
        <Banner
          tone="neutral"
          icon="archive"
          message="While archived, it can't be edited, scheduled or started."
          action={{ label: "Restore", onPress: () => setAction("restore") }}
        />
      )}
      {hasUnsentDraft && (
        <Banner
          tone="warning"
          icon="phone-portrait-outline"
          message="Some changes are only on this phone. You'll see them in the editor."
        />
      )}
      <Card>
        <XStack flexWrap="wrap" gap="sm">
          <Chip {...STATUS_CHIPS[summary.status]} />
          <Chip label={CATEGORY_LABELS[summary.category]} icon={CATEGORY_ICONS[summary.category]} />
        </XStack>
        <Text role="heading" aria-level={2} variant="title">
          {getTemplateTitle(summary)}
        </Text>
        <FigureStrip
          figures={[
            { label: "Steps", value: summary.stepCount },
            { label: "Sections", value: content?.sections.length ?? 0 },
            { label: "Pass mark", value: formatScore(content?.passMarkTenths) },
          ]}
        />
      </Card>
      <RowGroup>
        {outdatedAssignmentCount > 0 && (
          <ListRow
            title="Reissue upcoming assignments"
            subtitle={`${formatCount(outdatedAssignmentCount, "is", "are")} still on an older version.`}
            icon="refresh"
            tone="warning"
            onPress={() => setAction("reissue")}
          />
        )}
        <ListRow
          title="Preview"
          subtitle="Try it as your team sees it."
          icon="eye-outline"
          onPress={() => onPreview(content)}
        />
        {published && (
          <ListRow
            title="Training coverage"
            subtitle="See who has read the training."
            icon="school-outline"
            onPress={() => router.navigate(`/manager/templates/${summary.id}/training`)}
          />
        )}
      </RowGroup>
      <SectionLabel>Versions</SectionLabel>
      {draft && <DraftVersionCard draft={draft} summary={summary} />}
      {action && (
        <TemplateActionSheet detail={detail} action={action} onClose={() => setAction(undefined)} />
      )}
    </>
  );
}
