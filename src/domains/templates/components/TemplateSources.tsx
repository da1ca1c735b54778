import { YStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { StarterKey } from "@/api";
import {
  type IconName,
  ListRow,
  QueryPlaceholder,
  RowGroup,
  SectionLabel,
  Text,
} from "@/components";
import { CATEGORY_LABELS } from "@/domains/assignments";
import { formatCount } from "@/utils/numbers";

import { createBlankContent, type DraftContent, toDraftContent } from "../draft/content";
import { useStarterTemplates } from "../queries";

const STARTER_ICONS: Record<StarterKey, IconName> = {
  store_opening: "sunny-outline",
  store_closing: "moon-outline",
  fridge_freezer_log: "snow-outline",
  food_hygiene_audit: "restaurant-outline",
  fire_safety_walk: "flame-outline",
  forklift_pre_use: "construct-outline",
  five_s_audit: "grid-outline",
  hazard_inspection: "warning-outline",
};

/** The ways to begin a template: blank, imported or from a starter. */
export function TemplateSources({
  onStart,
}: {
  onStart: (content: DraftContent) => unknown;
}): ReactNode {
  const query = useStarterTemplates();
  return (
    <YStack gap="md">
      <RowGroup>
        <ListRow
          title="Start from blank"
          subtitle="Type your own steps."
          icon="create-outline"
          onPress={() => onStart(createBlankContent())}
        />
        <ListRow
          title="Import a procedure"
          subtitle="Paste text, or pick a Word, Excel or CSV file."
          icon="document-attach-outline"
          onPress={() => router.navigate("/manager/templates/import")}
        />
      </RowGroup>
      <SectionLabel>Starter templates</SectionLabel>
      {query.data ? (
        <RowGroup>
          {query.data.map(({ key, content, description, stepCount }) => (
            <ListRow
              key={key}
              title={content.name}
              subtitle={`${CATEGORY_LABELS[content.category]} · ${formatCount(stepCount, "step")}`}
              icon={STARTER_ICONS[key]}
              onPress={() => onStart(toDraftContent(content))}
            >
              <Text variant="small" color="secondary">
                {description}
              </Text>
            </ListRow>
          ))}
        </RowGroup>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </YStack>
  );
}
