import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { describeError, type Role, zSession } from "@/api";
import { Banner, PillGroup, SectionLabel } from "@/components";
import { ALL_ROLES, ROLE_LABELS, useSession } from "@/domains/session";

const ROLE_OPTIONS = ALL_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] }));

/** Signs in as the demo organisation's member of any role. */
export function TestLogins({ onSignedIn }: { onSignedIn: () => void }): ReactNode {
  const { connection, session, sessionManager } = useSession();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn(role: Role): Promise<void> {
    try {
      const { data } = await connection.client.post({ url: "/dev/sign-in", body: { role } });
      await sessionManager.startSession(zSession.parse(data));
      onSignedIn();
      if (session?.profile) router.dismissTo("/");
    } catch (error) {
      setErrorMessage(describeError(error));
    }
  }

  return (
    <>
      <SectionLabel>Sign in as</SectionLabel>
      <PillGroup
        label="Sign in as"
        options={ROLE_OPTIONS}
        value={session?.profile?.role}
        onChange={signIn}
      />
      <Banner tone="danger" message={errorMessage} />
    </>
  );
}
