export { IssueCacheUpdater } from "./components/IssueCacheUpdater";
export { IssueCard } from "./components/IssueCard";
export { ISSUE_STATUS_CHIPS, SEVERITY_CHIPS, SEVERITY_OPTIONS } from "./labels";
export { ActionsScreen } from "./screens/ActionsScreen";
export { IssueScreen } from "./screens/IssueScreen";
export { ReportIssueScreen } from "./screens/ReportIssueScreen";
export { TriageScreen } from "./screens/TriageScreen";
