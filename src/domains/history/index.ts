export { WorkCard } from "./components/WorkCard";
export { useLatestSiteDate } from "./hooks/useLatestSiteDate";
export { IssueChangesScreen, RunChangesScreen } from "./screens/ChangeLogScreens";
export { HistoryScreen } from "./screens/HistoryScreen";
