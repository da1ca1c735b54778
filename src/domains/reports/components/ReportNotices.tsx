import { router } from "expo-router";
import type { ReactNode } from "react";

import type { RunFlag } from "@/api";
import { Banner } from "@/components";

import { RUN_FLAG_LABELS } from "../labels";
import type { SyncState } from "../report";

interface ReportNoticesProps {
  flags: RunFlag[];
  syncState: SyncState;
  otherCompletion: string | undefined;
  hasMismatch: boolean;
}

export function ReportNotices({
  flags,
  syncState,
  otherCompletion,
  hasMismatch,
}: ReportNoticesProps): ReactNode {
  return (
    <>
      {hasMismatch && (
        <Banner
          tone="danger"
          title="This record doesn't match the audit log."
          message="It may have been altered after it was submitted. Tell your admin."
        />
      )}
      {syncState === "rejected" && (
        <Banner
          tone="danger"
          title="The server didn't accept all of this."
          message="Your work is safe on this phone."
          action={{ label: "See why", onPress: () => router.push("/account/sync") }}
        />
      )}
      {otherCompletion && (
        <Banner
          tone="primary"
          icon="people"
          title={otherCompletion}
          message="Your answers and photos are kept in the change log."
        />
      )}
      <Banner
        tone="warning"
        icon="flag"
        message={flags.map((flag) => RUN_FLAG_LABELS[flag]).join(" ")}
      />
    </>
  );
}
