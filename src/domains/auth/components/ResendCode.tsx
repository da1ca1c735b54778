import type { ReactNode } from "react";

import { Banner, Button, Text } from "@/components";

import { useCountdown } from "../hooks/useCountdown";
import { describeAuthError } from "../messages";
import { useRequestSignInCode } from "../queries";

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  email: string;
  onCodeSent: () => void;
}

export function ResendCode({ email, onCodeSent }: ResendCodeProps): ReactNode {
  const requestCode = useRequestSignInCode();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function handleCodeSent(): void {
    restartCountdown();
    onCodeSent();
  }

  if (remainingSeconds > 0) {
    return (
      <>
        {requestCode.isSuccess && (
          <Banner tone="success" message="We sent a new code. The old one no longer works." />
        )}
        <Text color="secondary" textAlign="center" paddingVertical="md" isFigure>
          {`Resend code in ${remainingSeconds} s`}
        </Text>
      </>
    );
  }
  return (
    <>
      <Banner tone="danger" message={describeAuthError(requestCode.error)} />
      <Button
        label="Resend code"
        variant="link"
        icon="refresh"
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate({ email }, { onSuccess: handleCodeSent })}
      />
    </>
  );
}
