export { NotificationPrompt } from "./components/NotificationPrompt";
export { NotificationSettingsRow } from "./components/NotificationSettingsRow";
export { PushListener } from "./components/PushListener";
export { usePushPermission } from "./hooks/usePushPermission";
export { InboxScreen } from "./screens/InboxScreen";
