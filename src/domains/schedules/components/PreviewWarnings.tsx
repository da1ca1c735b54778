import { type ReactNode, useState } from "react";

import { Banner } from "@/components";

import { formatList } from "../descriptions";
import type { FormPreview } from "../hooks/useFormPreview";
import { NameListSheet } from "./NameListSheet";

const MAX_NAMED_SITE_COUNT = 3;

/** Names the sites that would get no assignment, once assignees have been chosen. */
export function UnassignedSitesWarning({ input, query }: FormPreview): ReactNode {
  const [isListOpen, setIsListOpen] = useState(false);
  const sites = query.data?.sitesWithoutAssignee ?? [];
  const hasAssignees = input && (input.shared || input.assigneeIds.length > 0);
  if (!hasAssignees || query.isPlaceholderData || sites.length === 0) return null;
  const siteNames = formatList(
    sites.map(({ name }) => name),
    MAX_NAMED_SITE_COUNT
  );
  return (
    <>
      <Banner
        tone="warning"
        message={`No assignee at ${siteNames}. Nothing will be issued there.`}
        action={
          sites.length > MAX_NAMED_SITE_COUNT
            ? { label: "See all", onPress: () => setIsListOpen(true) }
            : undefined
        }
      />
      <NameListSheet
        title="Sites without an assignee"
        icon="storefront-outline"
        records={sites}
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
      />
    </>
  );
}

export function OverdueWarning({ input, query }: FormPreview): ReactNode {
  if (!input || !query.data?.alreadyOverdue) return null;
  const location = input.siteIds.length > 1 ? " at one or more of the sites" : "";
  return (
    <Banner
      tone="warning"
      title="Already overdue."
      message={`This due time has passed${location}. Choose a later one, or save it as it is.`}
    />
  );
}
