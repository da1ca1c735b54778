export { ProcedureImportScreen } from "./screens/ProcedureImportScreen";
export { MemberImportScreen, SiteImportScreen } from "./screens/RosterImportScreen";
