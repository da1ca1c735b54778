import { router, Stack } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import type { Role } from "@/api";
import { EmptyState, Screen, useStackOptions } from "@/components";

import { useHasRole, useSession } from "../hooks";

interface RoleGuardProps {
  roles: readonly Role[];
  children: ReactNode;
}

/** Shows `children` to members who have one of `roles`, and remounts them for each member. */
export function RoleGuard(props: RoleGuardProps): ReactNode {
  const { member } = useSession();
  return member && <MemberRoleGuard key={member.workspace.memberId} {...props} />;
}

function MemberRoleGuard({ roles, children }: RoleGuardProps): ReactNode {
  if (useHasRole(roles)) return children;
  return (
    <Screen title="No access">
      <EmptyState
        icon="lock-closed-outline"
        title="Your role can't open this"
        message="Ask your organisation's admin if you need access."
        action={{ label: "Go to the start", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}

/** Returns the layout of a route directory that is open to `roles`. */
export function createGuardedLayout(roles: readonly Role[]): ComponentType {
  return function GuardedLayout(): ReactNode {
    return (
      <RoleGuard roles={roles}>
        <Stack screenOptions={useStackOptions()} />
      </RoleGuard>
    );
  };
}
