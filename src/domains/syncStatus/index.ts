export { SyncAnnouncer } from "./components/SyncAnnouncer";
export { describeRejection } from "./describeQueueEntry";
export { SyncStatusScreen } from "./screens/SyncStatusScreen";
