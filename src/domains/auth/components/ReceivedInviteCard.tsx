import type { ReactNode } from "react";

import type { ReceivedInvite } from "@/api";
import { Banner, Button, ListCard } from "@/components";
import { ROLE_LABELS } from "@/domains/session";

import { describeAuthError } from "../messages";
import { useAcceptInvite } from "../queries";

interface ReceivedInviteCardProps {
  invite: ReceivedInvite;
  onAccepted?: () => void;
}

export function ReceivedInviteCard({ invite, onAccepted }: ReceivedInviteCardProps): ReactNode {
  const acceptInvite = useAcceptInvite(onAccepted);
  return (
    <ListCard
      title={invite.organisationName}
      subtitle={`${ROLE_LABELS[invite.role]} · Invited by ${invite.invitedByName}`}
      icon="mail-open-outline"
    >
      <Banner tone="danger" message={describeAuthError(acceptInvite.error)} />
      <Button
        label={`Join ${invite.organisationName}`}
        isCompact
        isLoading={acceptInvite.isPending}
        onPress={() => acceptInvite.mutate({ inviteId: invite.id })}
      />
    </ListCard>
  );
}
