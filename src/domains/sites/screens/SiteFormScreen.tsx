import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useMemo } from "react";
import { Controller, useForm } from "react-hook-form";

import { type Site, type SiteInput, zSiteInput } from "@/api";
import {
  Banner,
  Button,
  Card,
  FormTextField,
  Screen,
  ScrollBody,
  SelectField,
  showServerError,
  showToast,
  UnsavedChangesGuard,
} from "@/components";

import { SiteActivation } from "../components/SiteActivation";
import { useSaveSite } from "../queries";
import { getDeviceTimeZone, listTimeZoneOptions } from "../timeZones";

const ERROR_MESSAGES = {
  site_code_taken: "Another site already has this code",
  time_zone_unknown: "Choose a time zone from the list",
};

/** Edits `site`, or adds a new one without it. */
export function SiteFormScreen({ site }: { site?: Site }): ReactNode {
  const { name = "", code = "", timeZone = getDeviceTimeZone() } = site ?? {};
  const form = useForm<SiteInput>({
    resolver: zodResolver(zSiteInput),
    values: { name, code, timeZone },
    resetOptions: { keepDirtyValues: true },
  });
  const saveSite = useSaveSite(site?.id);
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone), [timeZone]);

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await saveSite.mutateAsync(input);
      showToast(site ? "Site saved" : "Site added");
    } catch (error) {
      showServerError(form, error, ERROR_MESSAGES);
    }
  });

  return (
    <Screen
      title={site ? "Edit site" : "Add site"}
      needsConnection
      footer={<Button label="Save site" flex={1} onPress={submitForm} />}
    >
      <ScrollBody>
        <Banner tone="danger" message={form.formState.errors.root?.message} />
        {site?.active === false && (
          <Banner
            tone="neutral"
            icon="pause-circle"
            title="Deactivated."
            message="No assignments are issued at this site."
          />
        )}
        <Card gap="gutter">
          <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" />
          <FormTextField
            control={form.control}
            name="code"
            label="Code"
            hint="A short, unique reference, such as the store number."
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Controller
            control={form.control}
            name="timeZone"
            render={({ field, fieldState }) => (
              <SelectField
                label="Time zone"
                hint="Due times at this site follow this zone."
                options={timeZoneOptions}
                value={field.value}
                onChange={field.onChange}
                errorMessage={fieldState.error?.message}
              />
            )}
          />
        </Card>
        {site && <SiteActivation site={site} />}
      </ScrollBody>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} isSaved={saveSite.isSuccess} />
    </Screen>
  );
}
