export { describeRejection } from "./describeQueueEntry";
export { SyncStatusScreen } from "./screens/SyncStatusScreen";
