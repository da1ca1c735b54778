import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { getProblem } from "@/api";
import {
  EmptyState,
  FilterPill,
  List,
  PillRow,
  QueryPlaceholder,
  Screen,
  StaleDataBanner,
} from "@/components";
import { useSiteOptions } from "@/domains/session";

import { CoverageItemCard, CoverageSummary } from "../components/CoverageCards";
import { TrainingMembersSheet } from "../components/TrainingMembersSheet";
import { useTrainingCoverage } from "../queries";

export function TrainingCoverageScreen(): ReactNode {
  const { id: templateId } = useLocalSearchParams<{ id: string }>();
  const siteOptions = useSiteOptions();
  const [siteIds, setSiteIds] = useState<string[]>([]);
  const [openItemId, setOpenItemId] = useState<string>();
  const scope = { templateId, sites: siteIds.length > 0 ? siteIds : undefined };
  const query = useTrainingCoverage(scope);
  const coverage = query.data;
  const { items = [], memberCount = 0 } = coverage ?? {};
  const openItem = items.find((item) => item.trainingItemId === openItemId);
  const isUnpublished = getProblem(query.error)?.code === "template_not_published";

  const emptyState = (
    <EmptyState
      icon="school-outline"
      title={isUnpublished ? "Not published yet" : "No training yet"}
      message="Add training to the steps of this checklist and publish it. Then you can see who has read it."
      action={{
        label: "Edit checklist",
        onPress: () => router.navigate(`/manager/templates/${templateId}/edit`),
      }}
    />
  );

  return (
    <Screen
      title="Training coverage"
      subtitle={coverage && `${coverage.templateName} · v${coverage.version}`}
      needsConnection
    >
      <List
        items={items}
        getKey={(item) => item.trainingItemId}
        renderItem={(item) => (
          <CoverageItemCard
            item={item}
            memberCount={memberCount}
            onPress={() => setOpenItemId(item.trainingItemId)}
          />
        )}
        header={
          <>
            {siteOptions.length > 1 && (
              <PillRow>
                <FilterPill
                  label="All sites"
                  options={siteOptions}
                  values={siteIds}
                  onChange={setSiteIds}
                />
              </PillRow>
            )}
            <StaleDataBanner query={query} />
            {coverage && items.length > 0 && <CoverageSummary coverage={coverage} />}
          </>
        }
        empty={coverage || isUnpublished ? emptyState : <QueryPlaceholder query={query} />}
        onRefresh={query.refetch}
      />
      {openItem && (
        <TrainingMembersSheet
          scope={scope}
          item={openItem}
          memberCount={memberCount}
          onClose={() => setOpenItemId(undefined)}
        />
      )}
    </Screen>
  );
}
