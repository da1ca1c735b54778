import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";

import { type InviteInput, zInviteInput } from "@/api";
import {
  Banner,
  Button,
  Card,
  FormTextField,
  Screen,
  ScrollBody,
  showServerError,
  showToast,
  UnsavedChangesGuard,
} from "@/components";
import { useSiteOptions } from "@/domains/session";

import { MemberFields } from "../components/MemberFields";
import { ERROR_MESSAGES } from "../messages";
import { useCreateInvite } from "../queries";

export function InviteMemberScreen(): ReactNode {
  const siteIds = useSiteOptions().map(({ value }) => value);
  const form = useForm<InviteInput>({
    resolver: zodResolver(zInviteInput),
    values: { email: "", name: "", role: "worker", siteIds: siteIds.length === 1 ? siteIds : [] },
    resetOptions: { keepDirtyValues: true },
  });
  const createInvite = useCreateInvite();

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await createInvite.mutateAsync(input);
      showToast("Invite sent");
    } catch (error) {
      showServerError(form, error, ERROR_MESSAGES);
    }
  });

  return (
    <Screen
      title="Invite member"
      needsConnection
      footer={
        <Button label="Send invite" icon="paper-plane-outline" flex={1} onPress={submitForm} />
      }
    >
      <ScrollBody>
        <Banner tone="danger" message={form.formState.errors.root?.message} />
        <Card gap="gutter">
          <FormTextField
            control={form.control}
            name="email"
            label="Email"
            placeholder="name@company.com"
            hint="They'll get a link and a code that work for 14 days."
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            inputMode="email"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("name")}
          />
          <FormProvider {...form}>
            <MemberFields />
          </FormProvider>
        </Card>
      </ScrollBody>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={createInvite.isSuccess} />
    </Screen>
  );
}
