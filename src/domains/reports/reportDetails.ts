import { formatDateTime, getZoneCity } from "@/utils/dates";
import { formatScore } from "@/utils/numbers";

import type { Report } from "./report";

/** Returns the labelled facts of the record, with times in the site's zone. */
export function listReportDetails(report: Report): { label: string; value: string }[] {
  const { siteTimeZone, passMarkTenths } = report;
  const formatInstant = (instant: string | undefined): string | undefined =>
    instant && formatDateTime(instant, siteTimeZone);
  return [
    { label: "Due", value: formatInstant(report.dueAt) ?? "Unscheduled" },
    { label: "Started", value: formatInstant(report.startedAt) },
    { label: "Submitted", value: formatInstant(report.completedAt) },
    { label: "Received", value: formatInstant(report.receivedAt) },
    { label: "Time zone", value: `${getZoneCity(siteTimeZone)} time` },
    {
      label: "Pass mark",
      value: passMarkTenths === undefined ? undefined : formatScore(passMarkTenths),
    },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}
