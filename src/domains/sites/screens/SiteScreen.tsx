import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState, QueryPlaceholder, Screen, ScrollBody } from "@/components";

import { useSites } from "../queries";
import { SiteFormScreen } from "./SiteFormScreen";

export function SiteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSites();
  const site = query.data?.find((candidate) => candidate.id === id);
  if (site) return <SiteFormScreen site={site} />;
  return (
    <Screen title="Edit site" needsConnection>
      <ScrollBody>
        {query.data ? (
          <EmptyState
            icon="storefront-outline"
            tone="neutral"
            title="Site not found"
            message="Go back and choose a site from the list."
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollBody>
    </Screen>
  );
}
