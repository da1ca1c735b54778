import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { zSection } from "@/api";
import { Button, FormTextField, MoreOptions, Sheet } from "@/components";

import {
  type DraftContent,
  type DraftSection,
  draftSectionSchema,
  getMaxLength,
} from "../../draft/content";
import { updateSection } from "../../draft/edits";
import { useDraftForm } from "../../hooks/useDraftForm";
import { ConditionField } from "./ConditionField";

const sectionFormSchema = draftSectionSchema.omit({ steps: true });

interface SectionSheetProps {
  section: DraftSection;
  onClose: () => void;
}

export function SectionSheet({ section, onClose }: SectionSheetProps): ReactNode {
  const { id, title, condition } = section;
  const { control } = useDraftForm(sectionFormSchema, { id, title, condition }, applySectionValues);
  return (
    <Sheet
      isOpen
      title="Section"
      onClose={onClose}
      footer={<Button label="Done" flex={1} onPress={onClose} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Such as Dairy aisle"
        maxLength={getMaxLength(zSection.shape.title)}
        autoFocus={title === ""}
        returnKeyType="done"
        onSubmitEditing={onClose}
      />
      <MoreOptions isRequired={condition !== null}>
        <Controller
          control={control}
          name="condition"
          render={({ field }) => (
            <ConditionField ownerId={id} value={field.value} onChange={field.onChange} />
          )}
        />
      </MoreOptions>
    </Sheet>
  );
}

function applySectionValues(
  content: DraftContent,
  values: Omit<DraftSection, "steps">
): DraftContent {
  return updateSection(content, values.id, () => values);
}
