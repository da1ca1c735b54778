export { OrganisationScreen } from "./screens/OrganisationScreen";
export { PlanScreen } from "./screens/PlanScreen";
