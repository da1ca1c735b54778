import { type ReactNode, useMemo } from "react";
import { useController, useFormContext } from "react-hook-form";

import type { MemberInput } from "@/api";
import {
  Banner,
  FormTextField,
  MultiSelectField,
  type Option,
  SelectField,
  Text,
} from "@/components";
import { ALL_ROLES, ROLE_LABELS, useSiteOptions } from "@/domains/session";

import { canAccessEverySite, ROLE_DESCRIPTIONS } from "../access";

const ROLE_OPTIONS = ALL_ROLES.map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
  description: ROLE_DESCRIPTIONS[role],
}));

interface MemberFieldsProps {
  /** These stay in the list of sites even if they are deactivated. */
  savedSiteIds?: string[];
  sitesHint?: string;
}

/** The name, role and sites of the form in the enclosing `FormProvider`. */
export function MemberFields({ savedSiteIds, sitesHint }: MemberFieldsProps): ReactNode {
  const { control } = useFormContext<MemberInput>();
  const { value: role, onChange: setRole } = useController({ control, name: "role" }).field;
  const { value: siteIds, onChange: setSiteIds } = useController({
    control,
    name: "siteIds",
  }).field;
  const siteOptions = useSelectableSites(savedSiteIds);
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <SelectField
        label="Role"
        hint={ROLE_DESCRIPTIONS[role]}
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      {!canAccessEverySite(role) && (
        <>
          <MultiSelectField
            label="Sites"
            placeholder="Choose sites"
            hint={sitesHint}
            options={siteOptions}
            values={siteIds}
            onChange={setSiteIds}
            empty={
              <Text color="secondary">There are no sites yet. Add one in More, under Sites.</Text>
            }
          />
          {siteIds.length === 0 && (
            <Banner tone="neutral" message="They can't be given work until they have a site." />
          )}
        </>
      )}
    </>
  );
}

function useSelectableSites(savedSiteIds: string[] | undefined): Option[] {
  const activeOptions = useSiteOptions();
  const allOptions = useSiteOptions({ includeDeactivated: true });
  return useMemo(() => {
    const siteIds = new Set([...activeOptions.map(({ value }) => value), ...(savedSiteIds ?? [])]);
    return allOptions.filter(({ value }) => siteIds.has(value));
  }, [activeOptions, allOptions, savedSiteIds]);
}
