import type { ReactNode } from "react";

import type { Issue, IssueUpdate } from "@/api";
import { type Option, QueryPlaceholder, SelectSheet } from "@/components";
import { ROLE_LABELS } from "@/domains/session";

import { useOwnerOptions } from "../queries";

const NO_OWNER: Option = { value: "", label: "No owner" };

interface OwnerSheetProps {
  issue: Issue;
  onChange: (update: IssueUpdate) => void;
  onClose: () => void;
}

export function OwnerSheet({ issue, onChange, onClose }: OwnerSheetProps): ReactNode {
  const query = useOwnerOptions(issue.siteId);
  const memberOptions = query.data?.map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: ROLE_LABELS[role],
  }));
  return (
    <SelectSheet
      isOpen
      label="Owner"
      options={memberOptions ? [NO_OWNER, ...memberOptions] : []}
      value={issue.ownerId ?? NO_OWNER.value}
      empty={<QueryPlaceholder query={query} />}
      onChange={(ownerId) =>
        onChange(ownerId === NO_OWNER.value ? { clearOwner: true } : { ownerId })
      }
      onClose={onClose}
    />
  );
}
