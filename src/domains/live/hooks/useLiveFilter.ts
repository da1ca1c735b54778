import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import type { LiveFilter } from "../queries";

/** Returns the filter and its setter. A `siteId` route parameter applies until the next change. */
export function useLiveFilter(): [LiveFilter, (changes: Partial<LiveFilter>) => void] {
  const { siteId } = useLocalSearchParams<{ siteId?: string }>();
  const [chosenFilter, setChosenFilter] = useState<LiveFilter>({
    siteIds: [],
    needsAttention: false,
  });
  const filter = siteId ? { siteIds: [siteId], needsAttention: false } : chosenFilter;

  function updateFilter(changes: Partial<LiveFilter>): void {
    setChosenFilter({ ...filter, ...changes });
    if (siteId) router.setParams({ siteId: undefined });
  }

  return [filter, updateFilter];
}
