// Hermes has no Intl.supportedValuesOf, so the list of zones comes from a package.
import { rawTimeZones } from "@vvo/tzdb";
import { getCalendars } from "expo-localization";

import type { Option } from "@/components";
import { getZoneCity } from "@/utils/dates";

export function getDeviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? "";
}

/** Returns the zones by city. `currentZone` comes first, also if it is an alias of a listed one. */
export function listTimeZoneOptions(currentZone: string): Option[] {
  const options = rawTimeZones
    .map((zone) => ({
      value: zone.name,
      label: `${getZoneCity(zone.name)}, ${zone.countryName}`,
      description: zone.alternativeName,
      keywords: [...zone.group, ...zone.mainCities, zone.abbreviation].join(" "),
    }))
    .sort((left, right) => (left.label < right.label ? -1 : 1));
  if (currentZone === "") return options;
  const currentOption = options.find(({ value }) => value === currentZone) ?? {
    value: currentZone,
    label: getZoneCity(currentZone),
  };
  return [currentOption, ...options.filter((option) => option !== currentOption)];
}
