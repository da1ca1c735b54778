import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";

import type { ScheduleAssignee } from "@/api";
import { Banner, MultiSelectField, QueryPlaceholder } from "@/components";
import { ADMIN_ROLES, useHasRole, useProfile } from "@/domains/session";

import { useMemberOptions } from "../hooks/useMemberOptions";
import { useScheduleField, useScheduleValue } from "../hooks/useScheduleField";
import { addMissingOptions, filterMembersBySites } from "../options";
import { useAssignableMembers } from "../queries";

interface AssigneesFieldProps {
  savedAssignees: readonly ScheduleAssignee[] | undefined;
}

export function AssigneesField({ savedAssignees }: AssigneesFieldProps): ReactNode {
  const { value: assigneeIds, ...field } = useScheduleField("assigneeIds");
  const siteIds = useScheduleValue("siteIds");
  const isShared = useScheduleValue("shared");
  const { memberId } = useProfile();
  const query = useAssignableMembers();
  const members = query.data;
  const siteMembers = useMemo(
    () => members && filterMembersBySites(members, siteIds),
    [members, siteIds]
  );
  const siteMemberOptions = useMemberOptions(siteMembers);
  const options = useMemo(() => {
    if (!members) return [];
    const selection = new Set(assigneeIds);
    const selectedMembers = members.filter(({ id }) => selection.has(id));
    const memberOptions = addMissingOptions(
      siteMemberOptions,
      selectedMembers,
      "Not at the chosen sites"
    );
    return addMissingOptions(memberOptions, savedAssignees ?? [], "No longer available");
  }, [members, assigneeIds, siteMemberOptions, savedAssignees]);

  return (
    <>
      <MultiSelectField
        {...field}
        label="Assignees"
        placeholder={isShared ? "Everyone at the site" : "Choose people"}
        hint={
          isShared
            ? "Any one of them completes it for their site."
            : "Each person completes their own, at each chosen site where they work."
        }
        options={options}
        values={assigneeIds}
        empty={members ? undefined : <QueryPlaceholder query={query} />}
      />
      {assigneeIds.length === 0 &&
        siteMembers?.every(({ id, role }) => id === memberId || role === "admin") && (
          <NoColleaguesBanner />
        )}
    </>
  );
}

function NoColleaguesBanner(): ReactNode {
  const isAdmin = useHasRole(ADMIN_ROLES);
  return (
    <Banner
      tone="primary"
      message="No one else works here yet. People appear once they accept an invite."
      action={
        isAdmin
          ? { label: "Invite", onPress: () => router.navigate("/admin/members/invite") }
          : undefined
      }
    />
  );
}
