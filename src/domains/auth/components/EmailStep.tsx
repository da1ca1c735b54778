import { zodResolver } from "@hookform/resolvers/zod";
import { View } from "@tamagui/core";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { isConnectionError, isRefusal, type SignInCodeInput, zSignInCodeInput } from "@/api";
import { Banner, Button, FormTextField } from "@/components";

import { describeAuthError } from "../messages";
import { useRequestSignInCode } from "../queries";
import { AuthCard } from "./AuthCard";
import { AuthScreen } from "./AuthScreen";

interface EmailStepProps {
  initialEmail: string;
  isInvited: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, isInvited, onCodeSent }: EmailStepProps): ReactNode {
  const form = useForm<SignInCodeInput>({
    resolver: zodResolver(zSignInCodeInput),
    defaultValues: { email: initialEmail },
  });
  const requestCode = useRequestSignInCode();

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await requestCode.mutateAsync(input);
      onCodeSent(input.email.trim());
    } catch (error) {
      form.setError(isRefusal(error) ? "email" : "root", { message: describeAuthError(error) });
    }
  });

  const requestError = form.formState.errors.root;
  return (
    <AuthScreen
      title="Sign in"
      footer={
        <>
          {/* In the card, it would be under the keyboard on a small phone. */}
          {requestError && (
            <View width="100%">
              <Banner tone="danger" message={requestError.message} />
            </View>
          )}
          <Button
            label={isConnectionError(requestCode.error) ? "Retry" : "Send code"}
            flex={1}
            isLoading={requestCode.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <AuthCard
        title={isInvited ? "Sign in to join your team" : "What's your work email?"}
        message={
          isInvited
            ? "Use the email that your invite was sent to."
            : "We'll send you a six-digit code. There's no password to remember."
        }
      >
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="name@company.com"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          onSubmitEditing={requestCode.isPending ? undefined : () => submitForm()}
        />
      </AuthCard>
    </AuthScreen>
  );
}
