import { type ReactNode, useState } from "react";

import { ConfirmSheet } from "@/components";
import { useSession } from "@/domains/session";

import { PendingWorkBanner } from "./PendingWorkBanner";

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactNode {
  const { member, sessionManager } = useSession();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signOut(): Promise<void> {
    try {
      await sessionManager.endSession();
    } catch {
      setErrorMessage("Couldn't sign out. Try again.");
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Sign out?"
      message="To sign in again you'll need a connection and a new code from your email."
      confirmLabel="Sign out"
      isDestructive
      errorMessage={errorMessage}
      onConfirm={signOut}
      onClose={onClose}
    >
      {member && <PendingWorkBanner condition="you sign in again" />}
    </ConfirmSheet>
  );
}
