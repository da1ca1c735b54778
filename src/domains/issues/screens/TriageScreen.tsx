import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";

import { Banner, EmptyState } from "@/components";
import { TabScreen } from "@/domains/session";
import { formatCount } from "@/utils/numbers";

import { IssueFilterBar } from "../components/IssueFilterBar";
import { LocalIssueList, ServerIssueList } from "../components/IssueLists";
import { ReportIssueButton } from "../components/ReportIssueButton";
import { useLocalActions, useOwnIssues } from "../hooks/useOverlaidIssues";
import { groupRepeats, type IssueFilter, matchesFilter } from "../issueLists";
import { UNRESOLVED_STATUSES } from "../statusRules";

/** On a narrower screen the full title does not fit beside the sync chip. */
const MIN_FULL_TITLE_WIDTH = 360;

const DEFAULT_FILTER: IssueFilter = {
  mine: false,
  sites: [],
  statuses: UNRESOLVED_STATUSES,
  severities: [],
};

/** The manager's list of the issues at their sites. */
export function TriageScreen(): ReactNode {
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const title = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH ? "Issues" : "Issues & Actions";
  const ownIssues = useOwnIssues();
  const unsentCount = useLocalActions().filter(({ item, pending }) => item.issue && pending).length;
  const isInWorkingSet =
    filter.mine && filter.statuses.every((status) => UNRESOLVED_STATUSES.includes(status));
  const emptyState = <TriageEmptyState filter={filter} onChange={setFilter} />;
  const unsentBanner = unsentCount > 0 && (
    <Banner
      tone="warning"
      icon="cloud-upload"
      message={`${formatCount(unsentCount, "new issue is", "new issues are")} still on this phone.`}
      action={{ label: "Show", onPress: () => setFilter({ ...DEFAULT_FILTER, mine: true }) }}
    />
  );

  return (
    <TabScreen title={title} footer={<ReportIssueButton />}>
      <IssueFilterBar filter={filter} onChange={setFilter} />
      {isInWorkingSet ? (
        <LocalIssueList
          rows={groupRepeats(ownIssues.filter((issue) => matchesFilter(issue, filter)))}
          empty={emptyState}
        />
      ) : (
        <ServerIssueList
          // A new filter starts at the top of its list.
          key={JSON.stringify(filter)}
          filter={filter}
          header={unsentBanner}
          empty={emptyState}
        />
      )}
    </TabScreen>
  );
}

interface TriageEmptyStateProps {
  filter: IssueFilter;
  onChange: (filter: IssueFilter) => void;
}

function TriageEmptyState({ filter, onChange }: TriageEmptyStateProps): ReactNode {
  const { mine, sites, statuses, severities } = filter;
  if (mine || sites.length > 0 || severities.length > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        tone="neutral"
        title="No matching issues"
        message="Try fewer filters, or another status."
        action={{
          label: "Clear filters",
          variant: "secondary",
          onPress: () => onChange({ ...DEFAULT_FILTER, statuses }),
        }}
      />
    );
  }
  return statuses === UNRESOLVED_STATUSES ? (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title="No unresolved issues"
      message="Failed checks and issues that your team reports will appear here."
    />
  ) : (
    <EmptyState
      icon="file-tray-outline"
      tone="neutral"
      title="No issues with this status"
      message="Choose another status above."
    />
  );
}
