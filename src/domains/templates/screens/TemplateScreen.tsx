import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import type { TemplateContent, TemplateSummary } from "@/api";
import { Button, List, QueryPlaceholder, Screen, StaleDataBanner } from "@/components";
import { RunPreview } from "@/domains/runs";

import { TemplateMenu } from "../components/TemplateMenu";
import { TemplateOverview } from "../components/TemplateOverview";
import { PublishedVersionCard } from "../components/VersionCards";
import { useTemplate } from "../queries";

export function TemplateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTemplate(id);
  const [previewContent, setPreviewContent] = useState<TemplateContent>();
  const detail = query.data;

  if (previewContent) {
    return <RunPreview content={previewContent} onClose={() => setPreviewContent(undefined)} />;
  }
  return (
    <Screen
      title="Template"
      needsConnection
      headerRight={detail && <TemplateMenu detail={detail} />}
      footer={
        detail && detail.summary.status !== "archived" && <MainActions summary={detail.summary} />
      }
    >
      <List
        items={detail?.versions ?? []}
        getKey={(version) => version.id}
        renderItem={(version) => (
          <PublishedVersionCard
            version={version}
            isCurrent={version.id === detail?.published?.id}
          />
        )}
        header={
          detail ? (
            <>
              <StaleDataBanner query={query} />
              <TemplateOverview detail={detail} onPreview={setPreviewContent} />
            </>
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

function MainActions({
  summary: { id, status, hasDraft },
}: {
  summary: TemplateSummary;
}): ReactNode {
  const isPublished = status === "published";
  return (
    <>
      <Button
        label={hasDraft ? "Edit draft" : "Edit"}
        icon="create-outline"
        variant={isPublished ? "secondary" : "primary"}
        flex={1}
        onPress={() => router.navigate(`/manager/templates/${id}/edit`)}
      />
      {isPublished && (
        <Button
          label="Schedule"
          icon="calendar-outline"
          flex={1}
          onPress={() => router.navigate(`/manager/schedules/new?templateId=${id}`)}
        />
      )}
    </>
  );
}
