import { View } from "@tamagui/core";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { zCategory, zTemplateContent } from "@/api";
import { Card, FormTextField, MoreOptions, PillGroup } from "@/components";
import { CATEGORY_LABELS } from "@/domains/assignments";

import { type DraftContent, getMaxLength } from "../../draft/content";
import { detailsFormSchema, type DraftDetails } from "../../draft/validation";
import { useEditor } from "../../hooks/editorContext";
import { useDraftForm } from "../../hooks/useDraftForm";

const CATEGORY_OPTIONS = zCategory.options.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

export function DetailsCard(): ReactNode {
  const { name, category, passMarkText } = useEditor().session.getContent();
  const form = useDraftForm(detailsFormSchema, { name, category, passMarkText }, applyDetails);
  return (
    <Card gap={0} paddingBottom="xs">
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Such as Store opening"
        maxLength={getMaxLength(zTemplateContent.shape.name)}
        returnKeyType="done"
      />
      <View marginTop="sm">
        <Controller
          control={form.control}
          name="category"
          render={({ field }) => (
            <PillGroup
              label="Category"
              options={CATEGORY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <MoreOptions isRequired={form.formState.errors.passMarkText !== undefined}>
        <FormTextField
          control={form.control}
          name="passMarkText"
          label="Pass mark"
          placeholder="None"
          hint="Out of 100. A lower score is marked Failed."
          keyboardType="decimal-pad"
        />
      </MoreOptions>
    </Card>
  );
}

function applyDetails(content: DraftContent, details: DraftDetails): DraftContent {
  return { ...content, ...details };
}
