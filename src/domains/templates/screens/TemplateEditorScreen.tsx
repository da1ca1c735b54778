import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { QueryPlaceholder, Screen, ScrollBody } from "@/components";

import { TemplateEditor } from "../components/editor/TemplateEditor";
import { useDraftSession } from "../queries";

export function TemplateEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useDraftSession(id);
  if (query.data) return <TemplateEditor key={id} session={query.data} />;
  return (
    <Screen title="Edit template" needsConnection>
      <ScrollBody>
        <QueryPlaceholder query={query} />
      </ScrollBody>
    </Screen>
  );
}
