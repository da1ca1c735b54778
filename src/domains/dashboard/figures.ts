import type { AgeBucket, DashboardMetrics } from "@/api";
import type { ChipProps, TrendPoint } from "@/components";
import type { Tone } from "@/theme";
import { formatDate } from "@/utils/dates";
import { formatScore } from "@/utils/numbers";

export type FigureName = "completionRateTenths" | "onTimeRateTenths" | "averageScoreTenths";

export const AGE_BUCKETS: Record<AgeBucket, { label: string; tone: Tone }> = {
  days_0_to_2: { label: "0–2 days", tone: "primary" },
  days_3_to_7: { label: "3–7 days", tone: "primary" },
  days_8_to_30: { label: "8–30 days", tone: "warning" },
  days_over_30: { label: "Over 30", tone: "danger" },
};

/** Reports whether any card of the dashboard has a record to count. */
export function hasFigures({
  current,
  openNonConformities,
  mostFailedSteps,
}: DashboardMetrics): boolean {
  return (
    current.dueCount + current.scoredCount + current.passedCount + current.failedCount > 0 ||
    mostFailedSteps.length > 0 ||
    openNonConformities.some(({ count }) => count > 0)
  );
}

export function formatRate(rateTenths: number | undefined): string {
  return rateTenths === undefined ? formatScore(undefined) : `${formatScore(rateTenths)}%`;
}

/** Returns the chip for a figure's change, or undefined if either period has no figure. */
export function describeChange(
  currentTenths: number | undefined,
  previousTenths: number | undefined
): ChipProps | undefined {
  if (currentTenths === undefined || previousTenths === undefined) return undefined;
  const changeTenths = currentTenths - previousTenths;
  if (changeTenths === 0) return { label: "No change", tone: "neutral", icon: "remove" };
  return changeTenths > 0
    ? { label: `+${formatScore(changeTenths)} pts`, tone: "success", icon: "arrow-up" }
    : { label: `−${formatScore(-changeTenths)} pts`, tone: "danger", icon: "arrow-down" };
}

/** Leaves out the periods in which nothing was counted, which would otherwise read as zero. */
export function listTrendPoints(
  { trend, trendInterval }: Pick<DashboardMetrics, "trend" | "trendInterval">,
  name: FigureName
): TrendPoint[] {
  const pattern = trendInterval === "month" ? "MMM yyyy" : "d MMM";
  return trend.flatMap((period) => {
    const tenths = period[name];
    return tenths === undefined
      ? []
      : [{ label: formatDate(period.from, pattern), value: tenths / 10 }];
  });
}
