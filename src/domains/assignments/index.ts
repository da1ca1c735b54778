export { CATEGORY_ICONS, CATEGORY_LABELS } from "./categories";
export { FirstSyncPlaceholder } from "./components/FirstSyncPlaceholder";
export { StatusChip } from "./components/StatusChip";
export { VERDICT_CHIPS, VerdictChip } from "./components/VerdictChip";
export { formatDayAndTime } from "./dayAndTime";
export { getScoreTone } from "./scoreTone";
export { STATUS_CHIPS } from "./status";
export { buildWorkList, type WorkItem, type WorkList } from "./workList";
