export { AssignmentScreen } from "./screens/AssignmentScreen";
export { AssignmentsScreen } from "./screens/AssignmentsScreen";
export { EditScheduleScreen } from "./screens/EditScheduleScreen";
export { NewScheduleScreen } from "./screens/NewScheduleScreen";
export { ScheduleScreen } from "./screens/ScheduleScreen";
export { SchedulesScreen } from "./screens/SchedulesScreen";
