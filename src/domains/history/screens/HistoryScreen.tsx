import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";

import {
  Banner,
  EmptyState,
  goBack,
  IconButton,
  PagedList,
  SearchField,
  useSearch,
} from "@/components";
import { IssueCard } from "@/domains/issues";
import { MANAGER_ROLES, OVERSIGHT_ROLES, TabScreen, useHasRole } from "@/domains/session";

import { HistoryFilterBar } from "../components/HistoryFilterBar";
import { WorkCard } from "../components/WorkCard";
import { buildHistoryQuery, type HistoryQuery, NO_FILTERS } from "../filters";
import { useHistoryResults } from "../hooks/useHistoryResults";

export function HistoryScreen(): ReactNode {
  const [filters, setFilters] = useState(NO_FILTERS);
  const { search, searchText, setSearchText } = useSearch();
  const query = useMemo(() => buildHistoryQuery(filters, search), [filters, search]);
  const { pages, offlineItems } = useHistoryResults(query);
  const headerButtons = {
    // Managers have no History tab and come here from More.
    ...(useHasRole(MANAGER_ROLES) && {
      headerLeft: <IconButton icon="arrow-back" label="Go back" onPress={goBack} />,
    }),
    ...(useHasRole(OVERSIGHT_ROLES) && {
      headerRight: (
        <IconButton icon="share-outline" label="Export" onPress={() => openExport(query)} />
      ),
    }),
  };

  function clearFilters(): void {
    setFilters(NO_FILTERS);
    setSearchText("");
  }

  return (
    <TabScreen title="History" {...headerButtons}>
      <PagedList
        query={pages}
        fallbackItems={offlineItems}
        header={
          <>
            <SearchField label="Search history" value={searchText} onChangeText={setSearchText} />
            <HistoryFilterBar filters={filters} onChange={setFilters} />
            <Banner
              tone="warning"
              icon="phone-portrait"
              message={
                offlineItems &&
                "Can't connect, so only the records saved on this phone were searched."
              }
            />
          </>
        }
        getKey={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={({ work, issue }) =>
          issue ? <IssueCard issue={issue} /> : work && <WorkCard work={work} />
        }
        empty={
          Object.values(query).some(Boolean) ? (
            <EmptyState
              icon="search"
              tone="neutral"
              title="No matching records"
              message="Try a different search or fewer filters."
              action={{ label: "Clear filters", variant: "secondary", onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon="time-outline"
              title="No history yet"
              message="Completed checklists and issues from your sites will appear here."
            />
          )
        }
      />
    </TabScreen>
  );
}

function openExport({ sites, templateId, from, to }: HistoryQuery): void {
  router.navigate({
    pathname: "/oversight/export",
    params: { sites: sites?.join(), templateId, from, to },
  });
}
