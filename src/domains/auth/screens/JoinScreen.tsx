import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { Button, ListRow, QueryView, RowGroup } from "@/components";
import { useSession } from "@/domains/session";

import { AuthCard } from "../components/AuthCard";
import { AuthScreen } from "../components/AuthScreen";
import { MembershipCard } from "../components/MembershipCard";
import { ReceivedInviteCard } from "../components/ReceivedInviteCard";
import { SignOutSheet } from "../components/SignOutSheet";
import { useAccount } from "../queries";

/** The first screen of a signed-in user who has no membership. */
export function JoinScreen(): ReactNode {
  const email = useSession().session?.email;
  const query = useAccount();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <AuthScreen title="Get started" subtitle={email} headerLeft={null}>
      <QueryView query={query}>
        {({ memberships, invites }) =>
          memberships.length + invites.length > 0 ? (
            <>
              <AuthCard
                title={memberships.length > 0 ? "Welcome back" : "You're invited"}
                message="Join your team to see your checklists."
              />
              {memberships.map((membership) => (
                <MembershipCard key={membership.memberId} membership={membership} />
              ))}
              {invites.map((invite) => (
                <ReceivedInviteCard key={invite.id} invite={invite} />
              ))}
            </>
          ) : (
            <AuthCard
              title="No invites yet"
              message="If your team already uses Roundmark, ask your admin to invite this email."
            >
              <Button
                label="Check again"
                variant="secondary"
                icon="refresh"
                isCompact
                onPress={query.refetch}
              />
            </AuthCard>
          )
        }
      </QueryView>
      <RowGroup>
        <ListRow
          title="Enter an invite code"
          subtitle="From your invite email"
          icon="ticket-outline"
          onPress={() => router.navigate("/invite")}
        />
        <ListRow
          title="Create organisation"
          subtitle="Set up Roundmark as its admin"
          icon="business-outline"
          onPress={() => router.navigate("/new-organisation")}
        />
      </RowGroup>
      <Button label="Use another email" variant="link" onPress={() => setIsSigningOut(true)} />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </AuthScreen>
  );
}
