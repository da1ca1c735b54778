export { ExportButton } from "./components/ExportButton";
export { saveExportFile, savePdf } from "./exportFiles";
export type { ExportTask } from "./exportTask";
export { buildFileName } from "./fileName";
