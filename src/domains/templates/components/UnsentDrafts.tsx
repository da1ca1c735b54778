import { router } from "expo-router";
import type { ReactNode } from "react";

import { ListRow, RowGroup } from "@/components";

import type { StoredDraft } from "../draft/storedDrafts";
import { getTemplateTitle } from "../labels";

export function UnsentDrafts({ drafts }: { drafts: StoredDraft[] }): ReactNode {
  if (drafts.length === 0) return null;
  return (
    <RowGroup>
      {drafts.map(({ templateId, content }) => (
        <ListRow
          key={templateId}
          title={getTemplateTitle(content)}
          subtitle="Has changes only on this phone"
          icon="phone-portrait-outline"
          tone="warning"
          onPress={() => router.navigate(`/manager/templates/${templateId}/edit`)}
        />
      ))}
    </RowGroup>
  );
}
