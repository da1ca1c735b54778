import type { ReactNode } from "react";

import type { Invite } from "@/api";
import { Button, SectionLabel } from "@/components";

import { MemberCard } from "./MemberCard";

const MAX_PREVIEW_COUNT = 2;

interface InvitePreviewProps {
  invites: Invite[];
  onShowAll: () => void;
}

/** The newest pending invites, shown above the members. */
export function InvitePreview({ invites, onShowAll }: InvitePreviewProps): ReactNode {
  return (
    <>
      <SectionLabel>Pending invites</SectionLabel>
      {invites.slice(0, MAX_PREVIEW_COUNT).map((invite) => (
        <MemberCard key={invite.id} person={invite} />
      ))}
      {invites.length > MAX_PREVIEW_COUNT && (
        <Button label="Show all invites" variant="link" onPress={onShowAll} />
      )}
    </>
  );
}
