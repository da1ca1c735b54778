export { MoreScreen } from "./screens/MoreScreen";
export { SettingsScreen } from "./screens/SettingsScreen";
