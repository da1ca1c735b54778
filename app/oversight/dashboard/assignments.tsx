export { AssignmentsDrillDownScreen as default } from "@/domains/dashboard";
