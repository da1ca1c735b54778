import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";

import { type OrganisationInput, zOrganisationInput } from "@/api";
import {
  Avatar,
  Banner,
  Button,
  Card,
  FormTextField,
  ListCard,
  QueryView,
  Screen,
  ScrollBody,
  showServerError,
  showToast,
  UnsavedChangesGuard,
} from "@/components";
import { formatDate, getLocalDate } from "@/utils/dates";

import { useOrganisation, useUpdateOrganisation } from "../queries";

export function OrganisationScreen(): ReactNode {
  const query = useOrganisation();
  const form = useForm<OrganisationInput>({
    resolver: zodResolver(zOrganisationInput),
    values: { name: query.data?.name ?? "" },
    resetOptions: { keepDirtyValues: true },
  });
  const updateOrganisation = useUpdateOrganisation();

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await updateOrganisation.mutateAsync(input);
      showToast("Organisation saved");
    } catch (error) {
      showServerError(form, error);
    }
  });

  const { errors, isDirty } = form.formState;
  return (
    <Screen
      title="Organisation"
      needsConnection
      footer={query.data && <Button label="Save changes" flex={1} onPress={submitForm} />}
    >
      <ScrollBody>
        <QueryView query={query}>
          {({ name, createdAt }) => (
            <>
              <Banner tone="danger" message={errors.root?.message} />
              <ListCard
                title={name}
                subtitle={`On Roundmark since ${formatDate(getLocalDate(createdAt))}`}
                leading={<Avatar name={name} size={56} />}
              />
              <Card>
                <FormTextField
                  control={form.control}
                  name="name"
                  label="Organisation name"
                  hint="Shown to your members and in invite emails."
                  autoCapitalize="words"
                />
              </Card>
            </>
          )}
        </QueryView>
      </ScrollBody>
      <UnsavedChangesGuard isDirty={isDirty} isSaved={updateOrganisation.isSuccess} />
    </Screen>
  );
}
