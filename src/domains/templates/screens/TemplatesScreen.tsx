import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import type { TemplateCounts, TemplateStatus } from "@/api";
import {
  Button,
  EmptyState,
  PagedList,
  Pill,
  PillRow,
  Screen,
  SearchField,
  useSearch,
} from "@/components";
import { formatCount } from "@/utils/numbers";

import { FirstTemplatePrompt } from "../components/FirstTemplatePrompt";
import { TemplateCard } from "../components/TemplateCard";
import { UnsentDrafts } from "../components/UnsentDrafts";
import { useUnsentDrafts } from "../hooks/useUnsentDrafts";
import { useTemplates } from "../queries";

const STATUS_FILTERS: { label: string; status?: TemplateStatus }[] = [
  { label: "All" },
  { label: "Published", status: "published" },
  { label: "Drafts", status: "draft" },
  { label: "Archived", status: "archived" },
];

export function TemplatesScreen(): ReactNode {
  const { search, searchText, setSearchText } = useSearch();
  const [status, setStatus] = useState<TemplateStatus>();
  const query = useTemplates(search, status);
  const unsentDrafts = useUnsentDrafts();
  const counts = query.data?.pages[0]?.counts;
  const hasNoTemplates = counts !== undefined && !hasTemplates(counts);

  const filters = (
    <>
      <SearchField label="Search templates" value={searchText} onChangeText={setSearchText} />
      <PillRow>
        {STATUS_FILTERS.map((filter) => (
          <Pill
            key={filter.label}
            label={filter.label}
            isSelected={filter.status === status}
            onPress={() => setStatus(filter.status)}
          />
        ))}
      </PillRow>
    </>
  );

  return (
    <Screen
      title="Templates"
      subtitle={
        counts?.published ? formatCount(counts.published, "published checklist") : undefined
      }
      needsConnection
      footer={
        <Button
          label="New template"
          icon="add"
          flex={1}
          onPress={() => router.navigate("/manager/templates/new")}
        />
      }
    >
      <PagedList
        query={query}
        getKey={(template) => template.id}
        renderItem={(template) => <TemplateCard template={template} />}
        header={
          <>
            <UnsentDrafts drafts={unsentDrafts} />
            {!hasNoTemplates && filters}
          </>
        }
        empty={
          hasNoTemplates ? (
            <FirstTemplatePrompt />
          ) : (
            <EmptyState
              icon="search"
              tone="neutral"
              title="No matching templates"
              message="Try a different name or filter."
            />
          )
        }
      />
    </Screen>
  );
}

function hasTemplates({ draft, published, archived }: TemplateCounts): boolean {
  return draft + published + archived > 0;
}
