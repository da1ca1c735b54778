import { rawTimeZones } from "@vvo/tzdb";

/** Zones with the same rules, for names that `rawTimeZones` gives no alias. */
const EXTRA_ALIAS_GROUPS = [
  ["Etc/UTC", "UTC"],
  ["America/Ciudad_Juarez", "America/Denver"],
];

/** Text and not a `Date`, which cannot hold a time that daylight saving skips in the phone's zone. */
interface WallClock {
  /** Such as "2027-01-09". */
  date: string;
  /** Such as "09:00". */
  time: string;
}

const formattersByZone = new Map<string, Intl.DateTimeFormat | undefined>();

/** Returns the date and time in `timeZone`, or undefined if this phone knows it under no name. */
export function findWallClock(instant: Date, timeZone: string): WallClock | undefined {
  const parts = findFormatter(timeZone)?.formatToParts(instant);
  if (!parts) return undefined;
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value.padStart(2, "0")])
  );
  // With `hour12: false`, some engines number the first hour of a day 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === "24" ? "00" : hour}:${minute}` };
}

function findFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  if (!formattersByZone.has(timeZone)) {
    const formatter =
      createFormatter(timeZone) ?? listAliases(timeZone).map(createFormatter).find(Boolean);
    formattersByZone.set(timeZone, formatter);
  }
  return formattersByZone.get(timeZone);
}

/**
 * Hermes takes its names from the system, which may know only Europe/Kiev for Europe/Kyiv, or
 * Asia/Calcutta for Asia/Kolkata.
 */
function listAliases(timeZone: string): string[] {
  const groups = [...EXTRA_ALIAS_GROUPS, ...rawTimeZones.map(({ group }) => group)];
  return groups.find((group) => group.includes(timeZone)) ?? [];
}

/** Returns undefined if this phone lacks the name `timeZone`. */
function createFormatter(timeZone: string): Intl.DateTimeFormat | undefined {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hour12: false,
    });
  } catch {
    return undefined;
  }
}
