import { View } from "@tamagui/core";
import { type ReactNode, useState } from "react";

import { EmptyState, PillGroup } from "@/components";
import { TabScreen, useWorkspace } from "@/domains/session";

import { LocalIssueList, ServerIssueList } from "../components/IssueLists";
import { ReportIssueButton } from "../components/ReportIssueButton";
import { useOwnIssues } from "../hooks/useOverlaidIssues";
import { type IssueFilter, listActionRows } from "../issueLists";
import { isUnresolved } from "../statusRules";

const LIST_OPTIONS = [
  { value: "unresolved", label: "Unresolved" },
  { value: "done", label: "Done" },
] as const;

const DONE_FILTER: IssueFilter = {
  mine: true,
  sites: [],
  statuses: ["resolved", "verified"],
  severities: [],
};

/** The issues that the member owns or reported. */
export function ActionsScreen(): ReactNode {
  const { memberId } = useWorkspace();
  const issues = useOwnIssues();
  const [selectedList, setSelectedList] = useState<"unresolved" | "done">("unresolved");
  const ownedCount = issues.filter(
    (issue) => issue.ownerId === memberId && isUnresolved(issue)
  ).length;

  return (
    <TabScreen
      title="Actions"
      subtitle={ownedCount > 0 ? `${ownedCount} assigned to you` : undefined}
      footer={<ReportIssueButton />}
    >
      <View paddingHorizontal="gutter" paddingTop="sm">
        <PillGroup
          label="Show"
          options={LIST_OPTIONS}
          value={selectedList}
          onChange={setSelectedList}
        />
      </View>
      {selectedList === "unresolved" ? (
        <LocalIssueList
          rows={listActionRows(issues, memberId)}
          empty={
            <EmptyState
              icon="checkmark-done-outline"
              tone="success"
              title="Nothing to fix"
              message="Issues that you report, or that a manager assigns to you, will appear here."
            />
          }
        />
      ) : (
        <ServerIssueList
          filter={DONE_FILTER}
          empty={
            <EmptyState
              icon="file-tray-outline"
              tone="neutral"
              title="Nothing resolved yet"
              message="Your issues move here once they are resolved."
            />
          }
        />
      )}
    </TabScreen>
  );
}
