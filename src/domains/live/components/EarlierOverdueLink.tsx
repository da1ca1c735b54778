import { router } from "expo-router";
import type { ReactNode } from "react";

import type { LiveSite } from "@/api";
import { ListCard } from "@/components";
import { getTrailingRange } from "@/utils/dateRanges";
import { shiftDate } from "@/utils/dates";

const DAY_COUNT = 30;

/** An overdue notification that is opened on a later day is about work outside today's list. */
export function EarlierOverdueLink({ site }: { site: LiveSite }): ReactNode {
  const range = getTrailingRange(shiftDate(site.date, -1), DAY_COUNT);
  const params = { ...range, siteId: site.id, filter: "overdue" };
  return (
    <ListCard
      title="Earlier days"
      subtitle={`See what was left undone in the last ${DAY_COUNT} days.`}
      icon="calendar-outline"
      tone="neutral"
      onPress={() => router.navigate({ pathname: "/oversight/dashboard/assignments", params })}
    />
  );
}
