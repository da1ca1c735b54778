export { DashboardScreen } from "./screens/DashboardScreen";
export { FailuresDrillDownScreen } from "./screens/FailuresDrillDownScreen";
export { NonConformitiesDrillDownScreen } from "./screens/NonConformitiesDrillDownScreen";
export { AssignmentsDrillDownScreen, RunsDrillDownScreen } from "./screens/WorkDrillDownScreens";
