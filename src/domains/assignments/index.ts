export { CATEGORY_ICONS, CATEGORY_LABELS } from "./categories";
export { StatusChip } from "./components/StatusChip";
export { VERDICT_CHIPS, VerdictChip } from "./components/VerdictChip";
export { getScoreTone } from "./scoreTone";
export { getAssignmentStatus, STATUS_CHIPS, type DisplayStatus } from "./status";
