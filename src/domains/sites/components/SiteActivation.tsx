import type { ReactNode } from "react";

import type { Site } from "@/api";
import { ConfirmRow, RowGroup } from "@/components";

import { useDeactivateSite, useReactivateSite } from "../queries";

export function SiteActivation({ site }: { site: Site }): ReactNode {
  const deactivateSite = useDeactivateSite(site.id);
  const reactivateSite = useReactivateSite(site.id);
  return (
    <RowGroup>
      {site.active ? (
        <ConfirmRow
          label="Deactivate site"
          icon="pause-circle-outline"
          question={`Deactivate ${site.name}?`}
          message="Its upcoming assignments are cancelled. Its history stays, and you can reactivate it later."
          confirmLabel="Deactivate"
          successMessage="Site deactivated"
          isDestructive
          mutation={deactivateSite}
        />
      ) : (
        <ConfirmRow
          label="Reactivate site"
          icon="play-circle-outline"
          question={`Reactivate ${site.name}?`}
          message="Its schedules start issuing assignments again."
          confirmLabel="Reactivate"
          successMessage="Site reactivated"
          mutation={reactivateSite}
        />
      )}
    </RowGroup>
  );
}
