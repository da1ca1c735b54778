import { type ReactNode, useMemo } from "react";

import type { AssignmentRange } from "@/api";
import { QueryPlaceholder, SelectField, Text } from "@/components";

import { useMemberOptions } from "../hooks/useMemberOptions";
import { addMissingOptions, listReplacementMembers } from "../options";
import { useAssignableMembers } from "../queries";

/** The current assignee and the site of the assignments being changed, where they have only one. */
export type ChangeScope = Pick<AssignmentRange, "memberId" | "siteId">;

interface NewAssigneeFieldProps {
  scope: ChangeScope;
  value: string;
  onChange: (assigneeId: string) => void;
  errorMessage: string | undefined;
}

export function NewAssigneeField({ scope, ...field }: NewAssigneeFieldProps): ReactNode {
  const { memberId, siteId } = scope;
  const query = useAssignableMembers();
  const members = query.data;
  const candidates = useMemo(
    () => members && listReplacementMembers(members, { memberId, siteId }),
    [members, memberId, siteId]
  );
  const options = addMissingOptions(
    useMemberOptions(candidates),
    members?.filter(({ id }) => id === field.value) ?? [],
    "Can't take this work"
  );
  return (
    <SelectField
      {...field}
      label="New assignee"
      placeholder="Choose a person"
      options={options}
      empty={
        members ? (
          <Text color="secondary">
            No one else can take this work. An admin can invite people or add them to the site.
          </Text>
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
    />
  );
}
