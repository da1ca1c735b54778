import { YStack } from "@tamagui/stacks";
import { type ReactNode, useState } from "react";

import { isConnectionError, isRefusal } from "@/api";
import { Banner, Button, FieldError, Text } from "@/components";

import { describeAuthError } from "../messages";
import { useVerifySignInCode } from "../queries";
import { CODE_LENGTH } from "../signInCode";
import { AuthCard } from "./AuthCard";
import { AuthScreen } from "./AuthScreen";
import { CodeInput } from "./CodeInput";
import { ResendCode } from "./ResendCode";

export function CodeStep({ email }: { email: string }): ReactNode {
  const [code, setCode] = useState("");
  const verifyCode = useVerifySignInCode();
  const errorMessage = describeAuthError(verifyCode.error);
  const isCodeRefused = isRefusal(verifyCode.error);

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode.mutate({ email, code: nextCode });
    else verifyCode.reset();
  }

  return (
    <AuthScreen
      title="Sign in"
      footer={
        <Button
          label={isConnectionError(verifyCode.error) ? "Retry" : "Sign in"}
          flex={1}
          isDisabled={code.length < CODE_LENGTH || isCodeRefused}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate({ email, code })}
        />
      }
    >
      <AuthCard
        icon="mail-unread-outline"
        title="Check your email"
        message={
          <>
            Enter the six-digit code sent to <Text variant="strong">{email}</Text>
          </>
        }
      >
        <YStack gap="sm">
          <CodeInput code={code} hasError={isCodeRefused} onChange={changeCode} />
          {isCodeRefused ? (
            <FieldError message={errorMessage} />
          ) : (
            <Banner tone="danger" message={errorMessage} />
          )}
        </YStack>
      </AuthCard>
      <ResendCode email={email} onCodeSent={() => changeCode("")} />
    </AuthScreen>
  );
}
