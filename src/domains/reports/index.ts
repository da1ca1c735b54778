export { RUN_FLAG_LABELS } from "./labels";
export { ReportScreen } from "./screens/ReportScreen";
