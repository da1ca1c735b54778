import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Invite, Member } from "@/api";
import { Avatar, ListCard } from "@/components";
import { ROLE_LABELS } from "@/domains/session";

import { describeSites } from "../access";
import { MemberStatusChip } from "./MemberStatusChip";

export function MemberCard({ person }: { person: Member | Invite }): ReactNode {
  const { id, name, email, role } = person;
  const isMember = "active" in person;
  const href = isMember
    ? `/admin/members/${id}`
    : { pathname: "/admin/members/invites/[id]", params: { id, email } };
  return (
    <ListCard
      title={name}
      subtitle={`${ROLE_LABELS[role]} · ${describeSites(person)}`}
      leading={<Avatar name={name} />}
      trailing={isMember && person.active ? undefined : <MemberStatusChip person={person} />}
      onPress={() => router.navigate(href)}
    />
  );
}
