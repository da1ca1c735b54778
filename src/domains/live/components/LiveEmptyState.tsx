import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components";
import { ADMIN_ROLES, useHasRole } from "@/domains/session";

import type { LiveFilter } from "../queries";

interface LiveEmptyStateProps {
  filter: LiveFilter;
  onClearFilter: () => void;
}

export function LiveEmptyState({ filter, onClearFilter }: LiveEmptyStateProps): ReactNode {
  const isAdmin = useHasRole(ADMIN_ROLES);
  const clearAction = {
    label: "Show all sites",
    variant: "secondary",
    onPress: onClearFilter,
  } as const;
  if (filter.needsAttention) {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Nothing needs attention"
        message="No site has overdue work or a failed checklist today."
        action={clearAction}
      />
    );
  }
  if (filter.siteIds.length > 0) {
    return (
      <EmptyState
        icon="pause-circle-outline"
        tone="neutral"
        title="No longer active"
        message="Live Status shows active sites only."
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="storefront-outline"
      title="No sites yet"
      message={
        isAdmin
          ? "Add a site to follow its checklists here as they happen."
          : "Ask your organisation's admin to add you to a site."
      }
      action={
        isAdmin
          ? { label: "Add site", icon: "add", onPress: () => router.navigate("/admin/sites/new") }
          : undefined
      }
    />
  );
}
