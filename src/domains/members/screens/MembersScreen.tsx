import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import type { Invite, Member, Role } from "@/api";
import {
  Button,
  EmptyState,
  PagedList,
  PillGroup,
  PillRow,
  Screen,
  SearchField,
  SectionLabel,
  useSearch,
} from "@/components";
import { ALL_ROLES, ROLE_LABELS } from "@/domains/session";

import { InvitePreview } from "../components/InvitePreview";
import { MemberCard } from "../components/MemberCard";
import { MemberCountsCard } from "../components/MemberCountsCard";
import { useInvites, useMembers } from "../queries";

type Filter = "all" | "invited" | "deactivated" | Role;

const FILTER_OPTIONS: { value: Filter; label: string }[] = [
  { value: "all", label: "All" },
  { value: "invited", label: "Invited" },
  ...ALL_ROLES.map((role) => ({ value: role, label: `${ROLE_LABELS[role]}s` })),
  { value: "deactivated", label: "Deactivated" },
];

export function MembersScreen(): ReactNode {
  const [filter, setFilter] = useState<Filter>("all");
  const { search, searchText, setSearchText } = useSearch();
  const membersQuery = useMembers({
    search,
    role: ALL_ROLES.find((role) => role === filter),
    active: filter === "all" || filter === "invited" ? undefined : filter !== "deactivated",
  });
  const invitesQuery = useInvites(search);
  const memberPage = membersQuery.data?.pages[0];
  const invites = invitesQuery.data?.pages[0]?.items ?? [];
  const hasInvitePreview = filter === "all" && invites.length > 0;

  return (
    <Screen
      title="Members"
      needsConnection
      footer={
        <>
          <Button
            label="Import"
            variant="secondary"
            icon="document-attach-outline"
            onPress={() => router.navigate("/admin/members/import")}
          />
          <Button
            label="Invite"
            icon="person-add-outline"
            flex={1}
            onPress={() => router.navigate("/admin/members/invite")}
          />
        </>
      }
    >
      <PagedList<Member | Invite>
        query={filter === "invited" ? invitesQuery : membersQuery}
        getKey={(person) => person.id}
        renderItem={(person) => <MemberCard person={person} />}
        onRefresh={() => Promise.all([membersQuery.refetch(), invitesQuery.refetch()])}
        header={
          <>
            <MemberCountsCard counts={memberPage?.counts} />
            <SearchField
              label="Search by name or email"
              value={searchText}
              onChangeText={setSearchText}
            />
            <PillRow>
              <PillGroup
                label="Show"
                options={FILTER_OPTIONS}
                value={filter}
                onChange={setFilter}
              />
            </PillRow>
            {hasInvitePreview && (
              <InvitePreview invites={invites} onShowAll={() => setFilter("invited")} />
            )}
            {hasInvitePreview && memberPage?.items.length !== 0 && (
              <SectionLabel>Team</SectionLabel>
            )}
          </>
        }
        empty={
          !hasInvitePreview && <EmptyMembers filter={filter} isSearching={search !== undefined} />
        }
      />
    </Screen>
  );
}

function EmptyMembers({
  filter,
  isSearching,
}: {
  filter: Filter;
  isSearching: boolean;
}): ReactNode {
  if (isSearching) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No one matches"
        message="Try a different name, email or filter."
      />
    );
  }
  if (filter === "deactivated") {
    return (
      <EmptyState
        icon="people-outline"
        tone="neutral"
        title="No deactivated members"
        message="When someone leaves, open their details to deactivate them."
      />
    );
  }
  return (
    <EmptyState
      icon="person-add-outline"
      title={filter === "invited" ? "No pending invites" : "No one has this role yet"}
      message="Invite someone by email, or import your team from a spreadsheet."
    />
  );
}
