import type { ComplianceStatus, Profile, Site } from "@/api";
import {
  type Figure,
  html,
  type HtmlContent,
  renderDetails,
  renderDocument,
  renderFigures,
  renderNote,
  renderTable,
} from "@/components/print";
import type { Tone } from "@/theme";
import { groupBy } from "@/utils/collections";
import type { DateRange } from "@/utils/dateRanges";
import { formatDate, getZoneCity } from "@/utils/dates";
import { formatCount } from "@/utils/numbers";
import { joinDetails } from "@/utils/text";

import { CHECK_COLUMNS, CORRECTION_COLUMNS, ISSUE_COLUMNS } from "./entriesHtml";
import type { ComplianceLog, LogRow } from "./loadComplianceLog";

const STATUS_LEGEND =
  "Late: submitted after its due time. Overdue: not submitted yet. Missed: not submitted, and can no longer be.";

export interface LogScope {
  profile: Profile;
  range: DateRange;
  sites: Site[];
  /** Undefined when the log covers every template. */
  templateNames: string[] | undefined;
  exportDate: string;
}

export function renderLogHtml(log: ComplianceLog, scope: LogScope): string {
  const { profile, range, sites, templateNames } = scope;
  const checks = groupBySiteId(log.checks);
  const issues = groupBySiteId(log.issues);
  const corrections = groupBySiteId(log.corrections);
  const onlySite = findOnlySite(scope);
  const period = `${formatDate(range.from, "d MMMM yyyy")} to ${formatDate(range.to, "d MMMM yyyy")}`;
  return renderDocument({
    organisationName: profile.organisationName,
    title: "Compliance log",
    subtitle: period,
    footer: joinDetails(["Compliance log", onlySite?.name ?? profile.organisationName, period]),
    body: [
      renderDetails([
        { label: "Sites", value: onlySite?.name ?? formatCount(sites.length, "site") },
        { label: "Checklists", value: templateNames?.join(", ") ?? "All" },
        { label: "Exported by", value: profile.name },
        { label: "Exported on", value: formatDate(scope.exportDate) },
      ]),
      renderTotals(log),
      renderNote(STATUS_LEGEND),
      sites.map((site) => {
        const siteLog = {
          checks: checks.get(site.id) ?? [],
          issues: issues.get(site.id) ?? [],
          corrections: corrections.get(site.id) ?? [],
        };
        return renderSite(site, siteLog, { hasTotals: !onlySite });
      }),
    ],
  });
}

export function listFileNameParts(scope: LogScope): string[] {
  const { profile, range } = scope;
  return [
    "Compliance log",
    findOnlySite(scope)?.name ?? profile.organisationName,
    `${range.from} to ${range.to}`,
  ];
}

function findOnlySite({ sites }: LogScope): Site | undefined {
  return sites.length === 1 ? sites[0] : undefined;
}

function groupBySiteId<Entry extends { siteId: string }>(
  rows: LogRow<Entry>[]
): Map<string, LogRow<Entry>[]> {
  return groupBy(rows, ({ entry }) => entry.siteId);
}

function renderSite(
  site: Site,
  log: ComplianceLog,
  { hasTotals }: { hasTotals: boolean }
): HtmlContent {
  const checksByMonth = groupBy(log.checks, ({ entry }) => entry.date.slice(0, "yyyy-MM".length));
  return [
    html`<h2>${site.name}</h2>`,
    renderNote(`Site code ${site.code} · ${getZoneCity(site.timeZone)} time`),
    log.checks.length === 0 ? html`<p>No checks were due.</p>` : hasTotals && renderTotals(log),
    [...checksByMonth].map(([month, rows]) =>
      renderRows(`Checks in ${formatDate(month, "MMMM yyyy")}`, CHECK_COLUMNS, rows)
    ),
    renderRows("Issues", ISSUE_COLUMNS, log.issues),
    renderRows("Corrections", CORRECTION_COLUMNS, log.corrections),
  ];
}

function renderRows(
  title: string,
  columns: Record<string, number>,
  rows: LogRow<unknown>[]
): HtmlContent {
  if (rows.length === 0) return undefined;
  return [
    html`<h3>${title} (${rows.length})</h3>`,
    renderTable(
      columns,
      rows.map(({ cells }) => cells)
    ),
  ];
}

function renderTotals({ checks, issues }: ComplianceLog): HtmlContent {
  function buildFigure(label: string, statuses: ComplianceStatus[], tone?: Tone): Figure {
    const value = checks.filter(({ entry }) => statuses.includes(entry.status)).length;
    return { label, value, tone: value > 0 ? tone : undefined };
  }

  return renderFigures([
    buildFigure("Checks due", ["on_time", "late", "overdue", "missed"]),
    buildFigure("On time", ["on_time"], "success"),
    buildFigure("Late", ["late"], "warning"),
    buildFigure("Overdue or missed", ["overdue", "missed"], "danger"),
    buildFigure("Unscheduled", ["unscheduled"]),
    { label: "Issues", value: issues.length },
  ]);
}
