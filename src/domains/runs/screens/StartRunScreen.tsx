import { View } from "@tamagui/core";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import {
  EmptyState,
  List,
  ListCard,
  Screen,
  SearchField,
  SectionLabel,
  SelectField,
} from "@/components";
import { CATEGORY_ICONS, CATEGORY_LABELS, FirstSyncPlaceholder } from "@/domains/assignments";
import {
  ADMIN_ROLES,
  MANAGER_ROLES,
  useHasRole,
  useSiteOptions,
  useSyncLoop,
  useWorkspaceState,
} from "@/domains/session";
import { formatCount } from "@/utils/numbers";
import { normaliseSearchText } from "@/utils/text";

import { canStartUnscheduled } from "../availability";
import { useStartRun } from "../hooks/useStartRun";

const MIN_SEARCHABLE_TEMPLATE_COUNT = 7;

export function StartRunScreen(): ReactNode {
  const syncLoop = useSyncLoop();
  const { cursor, profile, templates } = useWorkspaceState((state) => state.workingSet);
  const siteOptions = useSiteOptions();
  const { siteId, siteError, selectSite, startRun } = useStartRun();
  const [searchText, setSearchText] = useState("");
  const searchTerm = normaliseSearchText(searchText);
  const hasSite = siteOptions.length > 0;
  const allowedTemplates = templates.filter(
    (template) => hasSite && canStartUnscheduled(profile.role, template.category)
  );
  const canStart = allowedTemplates.length > 0;

  function renderEmptyState(): ReactNode {
    if (cursor === "") return <FirstSyncPlaceholder />;
    if (!hasSite) return <NoSiteState />;
    if (!canStart) return <NoTemplateState />;
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No matching checklists"
        message="Try a different name."
      />
    );
  }

  return (
    <Screen title="Start checklist" subtitle="Outside the schedule">
      {canStart && (
        <View paddingHorizontal="gutter" paddingTop="gutter" paddingBottom="xs">
          <SelectField
            label="Site"
            placeholder="Choose a site"
            options={siteOptions}
            value={siteId}
            errorMessage={siteError}
            onChange={selectSite}
          />
        </View>
      )}
      <List
        items={allowedTemplates.filter(({ name }) =>
          normaliseSearchText(name).includes(searchTerm)
        )}
        getKey={(template) => template.id}
        renderItem={(template) => (
          <ListCard
            title={template.name}
            subtitle={`${CATEGORY_LABELS[template.category]} · ${formatCount(template.stepCount, "step")}`}
            icon={CATEGORY_ICONS[template.category]}
            onPress={() => void startRun(template)}
          />
        )}
        header={
          canStart && (
            <>
              <SectionLabel>Choose a checklist</SectionLabel>
              {allowedTemplates.length >= MIN_SEARCHABLE_TEMPLATE_COUNT && (
                <SearchField
                  label="Search checklists"
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )}
            </>
          )
        }
        empty={renderEmptyState()}
        onRefresh={() => syncLoop.syncNow()}
      />
    </Screen>
  );
}

function NoSiteState(): ReactNode {
  const isAdmin = useHasRole(ADMIN_ROLES);
  return (
    <EmptyState
      icon="storefront-outline"
      title="No site to run it at"
      message={
        isAdmin
          ? "Add a site, then start a checklist there."
          : "Ask your admin to add you to a site."
      }
      action={
        isAdmin
          ? { label: "Add site", icon: "add", onPress: () => router.navigate("/admin/sites/new") }
          : undefined
      }
    />
  );
}

function NoTemplateState(): ReactNode {
  const isManager = useHasRole(MANAGER_ROLES);
  return (
    <EmptyState
      icon="list-outline"
      title="No checklists to start"
      message={
        isManager
          ? "Publish a checklist and it will appear here."
          : "Ask your manager to publish a checklist that you can run."
      }
      action={
        isManager
          ? { label: "Open Templates", onPress: () => router.navigate("/manager/templates") }
          : undefined
      }
    />
  );
}
