import { YStack } from "@tamagui/stacks";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Profile } from "@/api";
import { Avatar, Banner, Button, Chip, ListRow, QueryView, Sheet } from "@/components";
import { ROLE_LABELS, useProfile } from "@/domains/session";

import { describeAuthError } from "../messages";
import { useAccount, useSwitchMembership } from "../queries";
import { PendingWorkBanner } from "./PendingWorkBanner";
import { ReceivedInviteCard } from "./ReceivedInviteCard";

interface SwitchOrganisationSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SwitchOrganisationSheet({
  isOpen,
  onClose,
}: SwitchOrganisationSheetProps): ReactNode {
  function openInviteScreen(): void {
    onClose();
    router.navigate("/invite");
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="Switch organisation"
      onClose={onClose}
      footer={
        <Button
          label="Enter an invite code"
          variant="secondary"
          icon="ticket-outline"
          flex={1}
          onPress={openInviteScreen}
        />
      }
    >
      <PendingWorkBanner condition="you switch back" />
      <OrganisationList onKeepCurrent={onClose} />
    </Sheet>
  );
}

function OrganisationList({ onKeepCurrent }: { onKeepCurrent: () => void }): ReactNode {
  const currentMemberId = useProfile().memberId;
  const query = useAccount();
  const switchMembership = useSwitchMembership();

  function selectMembership({ memberId }: Profile): void {
    if (memberId === currentMemberId) onKeepCurrent();
    else if (!switchMembership.isPending) switchMembership.mutate({ memberId });
  }

  function renderStatus({ memberId }: Profile): ReactNode {
    if (memberId === currentMemberId)
      return <Chip label="Current" tone="success" icon="checkmark-circle" />;
    const isOpening =
      switchMembership.isPending && switchMembership.variables.memberId === memberId;
    return isOpening ? <Chip label="Opening" tone="primary" icon="sync" /> : undefined;
  }

  return (
    <QueryView query={query}>
      {({ memberships, invites }) => (
        <>
          <YStack>
            {memberships.map((membership) => (
              <ListRow
                key={membership.memberId}
                title={membership.organisationName}
                subtitle={ROLE_LABELS[membership.role]}
                leading={<Avatar name={membership.organisationName} />}
                trailing={renderStatus(membership)}
                onPress={() => selectMembership(membership)}
              />
            ))}
          </YStack>
          <Banner tone="danger" message={describeAuthError(switchMembership.error)} />
          {invites.map((invite) => (
            <ReceivedInviteCard key={invite.id} invite={invite} />
          ))}
        </>
      )}
    </QueryView>
  );
}
