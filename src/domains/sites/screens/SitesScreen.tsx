import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import type { Site } from "@/api";
import {
  Button,
  Chip,
  EmptyState,
  List,
  ListCard,
  QueryPlaceholder,
  Screen,
  SearchField,
  StaleDataBanner,
} from "@/components";
import { getZoneCity } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";
import { normaliseSearchText } from "@/utils/text";

import { useSites } from "../queries";

export function SitesScreen(): ReactNode {
  const query = useSites();
  const [searchText, setSearchText] = useState("");
  const sites = query.data ?? [];
  const searchTerm = normaliseSearchText(searchText);
  const emptyState =
    sites.length === 0 ? (
      <EmptyState
        icon="storefront-outline"
        title="Add your first site"
        message="A site is a store, depot or factory where checklists are run."
      />
    ) : (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matching sites"
        message="Try a different name or code."
      />
    );

  return (
    <Screen
      title="Sites"
      subtitle={
        query.data && formatCount(sites.filter((site) => site.active).length, "active site")
      }
      needsConnection
      footer={
        <>
          <Button
            label="Import"
            variant="secondary"
            icon="document-attach-outline"
            onPress={() => router.navigate("/admin/sites/import")}
          />
          <Button
            label="Add site"
            icon="add"
            flex={1}
            onPress={() => router.navigate("/admin/sites/new")}
          />
        </>
      }
    >
      <List
        items={sites.filter(({ name, code }) =>
          normaliseSearchText(`${name} ${code}`).includes(searchTerm)
        )}
        getKey={(site) => site.id}
        renderItem={(site) => <SiteCard site={site} />}
        header={
          <>
            {sites.length > 0 && (
              <SearchField label="Search sites" value={searchText} onChangeText={setSearchText} />
            )}
            <StaleDataBanner query={query} />
          </>
        }
        empty={query.data ? emptyState : <QueryPlaceholder query={query} />}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

function SiteCard({ site }: { site: Site }): ReactNode {
  return (
    <ListCard
      title={site.name}
      subtitle={`${site.code} · ${getZoneCity(site.timeZone)} time`}
      icon="storefront-outline"
      tone={site.active ? "primary" : "neutral"}
      trailing={site.active ? undefined : <Chip label="Deactivated" icon="pause-circle" />}
      onPress={() => router.navigate(`/admin/sites/${site.id}`)}
    />
  );
}
