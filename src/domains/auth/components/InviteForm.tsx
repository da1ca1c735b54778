import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";

import { type AcceptInviteInput, isRefusal, type Session, zAcceptInviteInput } from "@/api";
import { Banner, Button, FormTextField } from "@/components";

import { describeAuthError } from "../messages";
import { useAcceptInvite, useAccount } from "../queries";
import { AuthCard } from "./AuthCard";
import { AuthScreen } from "./AuthScreen";
import { ReceivedInviteCard } from "./ReceivedInviteCard";
import { SignOutSheet } from "./SignOutSheet";

interface InviteFormProps {
  session: Session;
  /** The code in the link that opened the screen, or an empty string. */
  linkCode: string;
  /** Called once the session has the membership to continue with. */
  onFinished: () => void;
}

export function InviteForm({ session, linkCode, onFinished }: InviteFormProps): ReactNode {
  const form = useForm<AcceptInviteInput>({
    resolver: zodResolver(zAcceptInviteInput),
    values: { code: linkCode },
  });
  const acceptInvite = useAcceptInvite(onFinished);
  const account = useAccount().data;
  const invites = account && !linkCode ? account.invites : [];
  const [isSigningOut, setIsSigningOut] = useState(false);

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await acceptInvite.mutateAsync(input);
    } catch (error) {
      form.setError(isRefusal(error) ? "code" : "root", { message: describeAuthError(error) });
    }
  });

  const { errors, isDirty } = form.formState;
  return (
    <AuthScreen
      title="Accept invite"
      subtitle={session.email}
      footer={
        <Button
          label="Accept invite"
          variant={isDirty || invites.length === 0 ? "primary" : "secondary"}
          flex={1}
          onPress={submitForm}
        />
      }
    >
      {invites.map((invite) => (
        <ReceivedInviteCard key={invite.id} invite={invite} onAccepted={onFinished} />
      ))}
      <AuthCard
        icon="ticket-outline"
        title={linkCode ? "You're invited" : "Have an invite code?"}
        message={
          linkCode
            ? "Accept to join your team on Roundmark."
            : "You'll find it in your invite email."
        }
      >
        <FormTextField
          control={form.control}
          name="code"
          label="Invite code"
          placeholder="XXXXX-XXXXX"
          hint={
            session.profile &&
            `You stay a member of ${session.profile.organisationName}, and can switch in More.`
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <Banner tone="danger" message={errors.root?.message} />
      </AuthCard>
      {session.profile && (
        <Button
          label={`Continue to ${session.profile.organisationName}`}
          variant="secondary"
          isCompact
          onPress={onFinished}
        />
      )}
      <Button label="Use another email" variant="link" onPress={() => setIsSigningOut(true)} />
      <SignOutSheet isOpen={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </AuthScreen>
  );
}
