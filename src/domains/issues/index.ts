export { IssueCard } from "./components/IssueCard";
export { ISSUE_STATUS_CHIPS, SEVERITY_CHIPS } from "./labels";
