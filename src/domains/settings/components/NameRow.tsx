import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";

import { type ProfileInput, zProfileInput } from "@/api";
import {
  Banner,
  Button,
  FormTextField,
  ListRow,
  Sheet,
  showServerError,
  showToast,
} from "@/components";
import { useProfile } from "@/domains/session";

import { useUpdateProfile } from "../queries";

/** The member's own name. The form lives outside the sheet, so closing it keeps what was typed. */
export function NameRow(): ReactNode {
  const { name, organisationName } = useProfile();
  const [isEditing, setIsEditing] = useState(false);
  const form = useForm<ProfileInput>({ resolver: zodResolver(zProfileInput), values: { name } });
  const updateProfile = useUpdateProfile();

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await updateProfile.mutateAsync(input);
      setIsEditing(false);
      showToast("Name saved");
    } catch (error) {
      showServerError(form, error);
    }
  });

  return (
    <>
      <ListRow
        title="Name"
        subtitle={name}
        icon="person-outline"
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isOpen={isEditing}
        title="Change your name"
        onClose={() => setIsEditing(false)}
        footer={<Button label="Save name" flex={1} onPress={submitForm} />}
      >
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          hint={`How you appear to others at ${organisationName}.`}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
        />
        <Banner tone="danger" message={form.formState.errors.root?.message} />
      </Sheet>
    </>
  );
}
