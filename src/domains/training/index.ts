export { TrainingEditor } from "./components/TrainingEditor";
export { TrainingPrefetcher } from "./components/TrainingPrefetcher";
export { StepTrainingScreen } from "./screens/StepTrainingScreen";
export { TrainingCoverageScreen } from "./screens/TrainingCoverageScreen";
