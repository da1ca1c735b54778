import { rawTimeZones } from "@vvo/tzdb";

/** Zones with the same rules, for names that `rawTimeZones` gives no alias. */
const EXTRA_ALIAS_GROUPS = [
  ["Etc/UTC", "UTC"],
  ["America/Ciudad_Juarez", "America/Denver"],
];

const resolvedZones = new Map<string, string>();

/**
 * Returns `timeZone`, or an alias of it if this phone lacks that name. Hermes takes its names from
 * the system, which may know only Europe/Kiev for Europe/Kyiv, or Asia/Calcutta for Asia/Kolkata.
 */
export function resolveTimeZone(timeZone: string): string {
  let resolvedZone = resolvedZones.get(timeZone);
  if (!resolvedZone) {
    resolvedZone = [timeZone, ...listAliases(timeZone)].find(isSupportedZone) ?? timeZone;
    resolvedZones.set(timeZone, resolvedZone);
  }
  return resolvedZone;
}

function listAliases(timeZone: string): string[] {
  const groups = [...EXTRA_ALIAS_GROUPS, ...rawTimeZones.map(({ group }) => group)];
  return groups.find((group) => group.includes(timeZone)) ?? [];
}

function isSupportedZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-GB", { timeZone });
    return true;
  } catch {
    return false;
  }
}
