export { useTemplateFilterOptions } from "./queries";
export { ExportScreen } from "./screens/ExportScreen";
