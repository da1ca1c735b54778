export { TrainingEditor } from "./components/TrainingEditor";
export { TrainingItemCard } from "./components/TrainingItemCard";
export { TrainingPrefetcher } from "./components/TrainingPrefetcher";
export { StepTrainingScreen } from "./screens/StepTrainingScreen";
export { TrainingCoverageScreen } from "./screens/TrainingCoverageScreen";
