import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";

import { CodeStep } from "../components/CodeStep";
import { EmailStep } from "../components/EmailStep";

export function SignInScreen({ isInvited = false }: { isInvited?: boolean }): ReactNode {
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);
  // Going back from the code, by any button or gesture, returns to the email.
  usePreventRemove(isCodeSent, () => setIsCodeSent(false));

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <CodeStep email={email} />;
  return <EmailStep initialEmail={email} isInvited={isInvited} onCodeSent={showCodeStep} />;
}
