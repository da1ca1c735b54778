import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { type NewOrganisationInput, zNewOrganisationInput } from "@/api";
import { Banner, Button, FormTextField, showServerError, UnsavedChangesGuard } from "@/components";
import { createId } from "@/utils/ids";

import { AuthCard } from "../components/AuthCard";
import { AuthScreen } from "../components/AuthScreen";
import { useCreateOrganisation } from "../queries";

export function NewOrganisationScreen(): ReactNode {
  const form = useForm<NewOrganisationInput>({
    resolver: zodResolver(zNewOrganisationInput),
    defaultValues: { requestId: createId(), name: "", memberName: "" },
  });
  const createOrganisation = useCreateOrganisation();

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await createOrganisation.mutateAsync(input);
    } catch (error) {
      showServerError(form, error, {
        organisation_limit_exceeded: "You can create up to 10 organisations a year.",
      });
    }
  });

  return (
    <AuthScreen
      title="New organisation"
      footer={<Button label="Create organisation" flex={1} onPress={submitForm} />}
    >
      <AuthCard
        icon="business-outline"
        title="Set up your organisation"
        message="You'll be its admin. Next you can add sites and invite your team."
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Organisation name"
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("memberName")}
        />
        <FormTextField
          control={form.control}
          name="memberName"
          label="Your name"
          hint="Shown on your reports and in the change log."
          autoCapitalize="words"
          autoComplete="name"
        />
        <Banner tone="danger" message={form.formState.errors.root?.message} />
      </AuthCard>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} />
    </AuthScreen>
  );
}
