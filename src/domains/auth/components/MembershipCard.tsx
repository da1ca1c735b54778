import type { ReactNode } from "react";

import type { Profile } from "@/api";
import { Avatar, Banner, Button, ListCard } from "@/components";
import { ROLE_LABELS } from "@/domains/session";

import { describeAuthError } from "../messages";
import { useSwitchMembership } from "../queries";

/** A membership gained since sign-in, by reactivation or on another phone. */
export function MembershipCard({ membership }: { membership: Profile }): ReactNode {
  const { memberId, organisationName, role } = membership;
  const switchMembership = useSwitchMembership();
  return (
    <ListCard
      title={organisationName}
      subtitle={ROLE_LABELS[role]}
      leading={<Avatar name={organisationName} />}
    >
      <Banner tone="danger" message={describeAuthError(switchMembership.error)} />
      <Button
        label={`Continue to ${organisationName}`}
        isCompact
        isLoading={switchMembership.isPending}
        onPress={() => switchMembership.mutate({ memberId })}
      />
    </ListCard>
  );
}
