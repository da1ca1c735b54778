import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Member } from "@/api";
import { Banner, Button, ConfirmRow, ListRow, RowGroup } from "@/components";

import { ERROR_MESSAGES } from "../messages";
import {
  useDeactivateMember,
  useHasUpcomingWork,
  useReactivateMember,
  useSignOutMember,
} from "../queries";

export function MemberActions({ member }: { member: Member }): ReactNode {
  const { id, name, role, active: isActive } = member;
  const signOutMember = useSignOutMember(id);
  const deactivateMember = useDeactivateMember(id);
  const reactivateMember = useReactivateMember(id);
  if (!isActive) {
    return (
      <RowGroup>
        <ConfirmRow
          label="Reactivate member"
          icon="play-circle-outline"
          question={`Reactivate ${name}?`}
          message="They can sign in again, and their schedules start issuing assignments."
          confirmLabel="Reactivate"
          successMessage="Member reactivated"
          mutation={reactivateMember}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {role !== "executive" && (
        <ListRow
          title="Upcoming work"
          icon="calendar-outline"
          onPress={() => openUpcomingWork(id)}
        />
      )}
      <ConfirmRow
        label="Sign out everywhere"
        icon="log-out-outline"
        question={`Sign ${name} out everywhere?`}
        message="Use this if a phone is lost. They'll need a new code on every phone. Work waiting to sync stays on the phone until they sign in again."
        confirmLabel="Sign out"
        successMessage="Signed out everywhere"
        mutation={signOutMember}
      />
      <ConfirmRow
        label="Deactivate member"
        icon="pause-circle-outline"
        question={`Deactivate ${name}?`}
        message="They lose access at once. Their history stays, and you can reactivate them later."
        confirmLabel="Deactivate"
        successMessage="Member deactivated"
        isDestructive
        mutation={deactivateMember}
        errorMessages={ERROR_MESSAGES}
        renderAlternative={(closeSheet) => <ReassignOffer memberId={id} onLeave={closeSheet} />}
      />
    </RowGroup>
  );
}

/** Shown unless the member is known to have no upcoming work. */
function ReassignOffer({
  memberId,
  onLeave,
}: {
  memberId: string;
  onLeave: () => void;
}): ReactNode {
  if (useHasUpcomingWork(memberId).data === false) return null;
  return (
    <>
      <Banner
        tone="warning"
        message="Upcoming assignments that they haven't started will be cancelled."
      />
      <Button
        label="Reassign their work first"
        variant="secondary"
        icon="swap-horizontal-outline"
        isCompact
        onPress={() => {
          onLeave();
          openUpcomingWork(memberId);
        }}
      />
    </>
  );
}

function openUpcomingWork(memberId: string): void {
  router.navigate({ pathname: "/manager/assignments", params: { memberId } });
}
