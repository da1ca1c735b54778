import type { ReactNode } from "react";
import { Controller, type UseFormReturn } from "react-hook-form";

import type { Severity } from "@/api";
import { Card, Field, FormTextField, PillGroup, SelectField } from "@/components";
import { useSiteOptions } from "@/domains/session";

import type { ReportForm } from "../drafts";
import { SEVERITY_OPTIONS } from "../labels";
import { DraftPhotosField } from "./DraftPhotosField";

const SEVERITY_HINTS: Record<Severity, string> = {
  low: "It can wait.",
  medium: "It needs fixing soon.",
  high: "It needs fixing today. The site's managers get an alert.",
  critical: "People or stock are at risk now. The site's managers get an alert.",
};

export function ReportFields({ form }: { form: UseFormReturn<ReportForm> }): ReactNode {
  const { control } = form;
  const siteOptions = useSiteOptions();
  return (
    <Card gap="gutter">
      <Controller
        control={control}
        name="siteId"
        render={({ field, fieldState }) => (
          <SelectField
            label="Site"
            placeholder="Choose a site"
            options={siteOptions}
            value={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <FormTextField control={control} name="title" label="Title" placeholder="What is wrong?" />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Where is it, and what have you done so far?"
        multiline
      />
      <Controller
        control={control}
        name="severity"
        render={({ field }) => (
          <Field label="Severity" hint={SEVERITY_HINTS[field.value]}>
            <PillGroup
              label="Severity"
              options={SEVERITY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <DraftPhotosField
            photos={field.value}
            onUpdate={(updatePhotos) => field.onChange(updatePhotos(form.getValues("photos")))}
          />
        )}
      />
    </Card>
  );
}
