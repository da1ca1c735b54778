export { RunPreview } from "./components/RunPreview";
export { useRunProgress } from "./progress";
export { RunScreen } from "./screens/RunScreen";
export { StartRunScreen } from "./screens/StartRunScreen";
