import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { useSession } from "@/domains/session";

import { InviteForm } from "../components/InviteForm";
import { SignInScreen } from "./SignInScreen";

/** The target of an invite link. Its route has no guard, so the code outlasts signing in or out. */
export function InviteScreen(): ReactNode {
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  const { session } = useSession();
  const [isFinished, setIsFinished] = useState(false);
  // The member routes exist only after the render that follows the new session.
  useEffect(() => {
    if (isFinished) router.dismissTo("/");
  }, [isFinished]);

  if (!session) return <SignInScreen isInvited />;
  return <InviteForm session={session} linkCode={code} onFinished={() => setIsFinished(true)} />;
}
