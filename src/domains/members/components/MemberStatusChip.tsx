import type { ReactNode } from "react";

import type { Invite, Member } from "@/api";
import { Chip } from "@/components";

export function MemberStatusChip({ person }: { person: Member | Invite }): ReactNode {
  if ("active" in person) {
    return person.active ? (
      <Chip label="Active" tone="success" icon="checkmark-circle" />
    ) : (
      <Chip label="Deactivated" icon="pause-circle" />
    );
  }
  return person.expired ? (
    <Chip label="Expired" tone="danger" icon="alert-circle" />
  ) : (
    <Chip label="Invited" tone="warning" icon="mail" />
  );
}
