export { getItemIssueId, listActions, saveAction } from "./actions";
export { getServerTimeMs } from "./clock";
export { getExportDirectory, pruneExportFiles } from "./exportFiles";
export { listUnreadNotificationIds, saveNotificationReads } from "./notificationReads";
export { downloadToCache, getCachePath, listCachedFiles, type MediaCache } from "./mediaCache";
export { deletePhotoFile, storePhotoFile } from "./photoFiles";
export { findQueueEntry, listQueueEntries, type QueueEntry } from "./queue";
export type { LocalAction, LocalRun, RunHeader } from "./records";
export {
  clearAllRejections,
  deleteRejectedWork,
  reopenRejectedRun,
  retryQueueEntry,
} from "./rejections";
export { ignoreRefusal } from "./requestErrors";
export {
  discardRun,
  saveStepEdit,
  startUnscheduledRun,
  submitRun,
  type StepEdit,
} from "./runEdits";
export {
  buildRunView,
  toLocalPhotoView,
  toServerPhotoView,
  type PhotoView,
  type RunView,
} from "./runView";
export { downloadRun, loadRun, loadTemplateVersion } from "./serverCache";
export { SessionManager, type SessionState } from "./sessionManager";
export { type WorkingSet, type WorkspaceState } from "./state";
export type { SyncLoop } from "./syncLoop";
export type { Workspace } from "./workspace";
