import { router } from "expo-router";
import { useRef, useState } from "react";

import type { PublishedTemplate } from "@/api";
import { showStorageError } from "@/components";
import { useWorkspace, useWorkspaceState } from "@/domains/session";
import { startUnscheduledRun } from "@/sync";

interface StartRun {
  siteId: string | undefined;
  siteError: string | undefined;
  selectSite: (siteId: string) => void;
  /** Starts `template` at the selected site, and replaces the screen with the run. */
  startRun: (template: PublishedTemplate) => Promise<void>;
}

export function useStartRun(): StartRun {
  const workspace = useWorkspace();
  const sites = useWorkspaceState((state) => state.workingSet.sites).filter(({ active }) => active);
  const [selectedSiteId, selectSite] = useState<string>();
  const [hasAttempted, setHasAttempted] = useState(false);
  const isStartingRef = useRef(false);
  const site = sites.length === 1 ? sites[0] : sites.find(({ id }) => id === selectedSiteId);

  async function startRun(template: PublishedTemplate): Promise<void> {
    setHasAttempted(true);
    if (!site || isStartingRef.current) return;
    isStartingRef.current = true;
    try {
      router.replace(`/runs/${await startUnscheduledRun(workspace, template, site)}`);
    } catch {
      isStartingRef.current = false;
      showStorageError();
    }
  }

  const siteError = hasAttempted && !site ? "Choose the site first" : undefined;
  return { siteId: site?.id, siteError, selectSite, startRun };
}
