export { SyncStatusScreen } from "./screens/SyncStatusScreen";
