import { zodResolver } from "@hookform/resolvers/zod";
import { XStack } from "@tamagui/stacks";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";

import { type Invite, type Member, type MemberInput, zMemberInput } from "@/api";
import {
  Avatar,
  Banner,
  Button,
  Card,
  ListCard,
  Screen,
  ScrollBody,
  showServerError,
  showToast,
  Text,
  UnsavedChangesGuard,
} from "@/components";

import { ERROR_MESSAGES } from "../messages";
import type { Mutation } from "../queries";
import { MemberFields } from "./MemberFields";
import { MemberStatusChip } from "./MemberStatusChip";

interface MemberEditorProps {
  title: string;
  person: Member | Invite;
  /** Shown beside the status chip. */
  statusDetail: string;
  sitesHint?: string;
  banner: ReactNode;
  saveMutation: Mutation<MemberInput>;
  /** Closes the screen without asking about unsaved changes. */
  isRemoved?: boolean;
  /** The actions under the form. */
  children: ReactNode;
}

/** The screen that edits the name, role and sites of a member or a pending invite. */
export function MemberEditor(props: MemberEditorProps): ReactNode {
  const { person, saveMutation } = props;
  const { name, email, role, siteIds } = person;
  const form = useForm<MemberInput>({
    resolver: zodResolver(zMemberInput),
    values: { name, role, siteIds },
    resetOptions: { keepDirtyValues: true },
  });

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await saveMutation.mutateAsync(input);
      showToast("Changes saved");
    } catch (error) {
      showServerError(form, error, ERROR_MESSAGES);
    }
  });

  return (
    <Screen
      title={props.title}
      needsConnection
      footer={<Button label="Save changes" flex={1} onPress={submitForm} />}
    >
      <ScrollBody>
        {props.banner}
        <Banner tone="danger" message={form.formState.errors.root?.message} />
        <ListCard title={name} subtitle={email} leading={<Avatar name={name} size={56} />}>
          <XStack alignItems="center" flexWrap="wrap" gap="sm">
            <MemberStatusChip person={person} />
            <Text variant="small" color="secondary">
              {props.statusDetail}
            </Text>
          </XStack>
        </ListCard>
        <Card gap="gutter">
          <FormProvider {...form}>
            <MemberFields savedSiteIds={siteIds} sitesHint={props.sitesHint} />
          </FormProvider>
        </Card>
        {props.children}
      </ScrollBody>
      <UnsavedChangesGuard
        isDirty={form.formState.isDirty}
        isSaved={saveMutation.isSuccess || props.isRemoved}
      />
    </Screen>
  );
}
