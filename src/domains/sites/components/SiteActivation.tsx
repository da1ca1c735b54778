import { type ReactNode, useState } from "react";

import { describeError, type Site } from "@/api";
import { ConfirmSheet, ListCard } from "@/components";

import { useSetSiteActive } from "../queries";

export function SiteActivation({ site }: { site: Site }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const setSiteActive = useSetSiteActive(site.id);
  const verb = site.active ? "Deactivate" : "Reactivate";

  function closeSheet(): void {
    setIsConfirming(false);
    setSiteActive.reset();
  }

  return (
    <>
      <ListCard
        title={`${verb} site`}
        icon={site.active ? "pause-circle-outline" : "play-circle-outline"}
        tone={site.active ? "danger" : "success"}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`${verb} ${site.name}?`}
        message={
          site.active
            ? "Its upcoming assignments are cancelled. Its history stays, and you can reactivate it later."
            : "Its schedules start issuing assignments again."
        }
        confirmLabel={verb}
        isDestructive={site.active}
        isLoading={setSiteActive.isPending}
        errorMessage={setSiteActive.error ? describeError(setSiteActive.error) : undefined}
        onConfirm={() => setSiteActive.mutate(!site.active, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
