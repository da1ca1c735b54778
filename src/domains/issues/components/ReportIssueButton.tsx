import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components";

export function ReportIssueButton(): ReactNode {
  return (
    <Button
      label="Report issue"
      icon="warning-outline"
      flex={1}
      onPress={() => router.navigate("/issues/new")}
    />
  );
}
