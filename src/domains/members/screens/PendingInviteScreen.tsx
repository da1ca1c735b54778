import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import {
  ConfirmRow,
  EmptyState,
  goBack,
  QueryPlaceholder,
  RowGroup,
  Screen,
  ScrollBody,
  StaleDataBanner,
} from "@/components";
import { formatDate, getLocalDate } from "@/utils/dates";

import { MemberEditor } from "../components/MemberEditor";
import { ERROR_MESSAGES } from "../messages";
import { useInvites, useResendInvite, useRevokeInvite, useUpdateInvite } from "../queries";

export function PendingInviteScreen(): ReactNode {
  const { id, email = "" } = useLocalSearchParams<{ id: string; email?: string }>();
  const query = useInvites(email);
  const updateInvite = useUpdateInvite(id);
  const resendInvite = useResendInvite(id);
  const revokeInvite = useRevokeInvite(id);
  const invite = query.data?.pages[0]?.items.find((candidate) => candidate.id === id);
  if (!invite) {
    return (
      <Screen title="Invite" needsConnection>
        <ScrollBody>
          {query.data ? (
            <EmptyState
              icon="mail-open-outline"
              tone="neutral"
              title="This invite is no longer pending"
              message="It has been accepted or revoked."
              action={{ label: "Back to members", variant: "secondary", onPress: goBack }}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </ScrollBody>
      </Screen>
    );
  }
  const expiryDate = formatDate(getLocalDate(invite.expiresAt), "d MMM");
  return (
    <MemberEditor
      title="Invite"
      person={invite}
      statusDetail={
        invite.expired ? `On ${expiryDate}` : `By ${invite.invitedByName} · Expires ${expiryDate}`
      }
      banner={<StaleDataBanner query={query} />}
      saveMutation={updateInvite}
      isRemoved={revokeInvite.isSuccess}
    >
      <RowGroup>
        <ConfirmRow
          label="Resend invite"
          icon="paper-plane-outline"
          question="Resend this invite?"
          message={`${invite.email} gets a new link and code for 14 days. The old ones stop working.`}
          confirmLabel="Resend"
          successMessage="Invite sent again"
          mutation={resendInvite}
          errorMessages={ERROR_MESSAGES}
        />
        <ConfirmRow
          label="Revoke invite"
          icon="close-circle-outline"
          question="Revoke this invite?"
          message={`${invite.name} won't be able to join with it. You can invite them again later.`}
          confirmLabel="Revoke"
          successMessage="Invite revoked"
          isDestructive
          mutation={revokeInvite}
          errorMessages={ERROR_MESSAGES}
        />
      </RowGroup>
    </MemberEditor>
  );
}
