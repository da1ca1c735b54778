export { AssignmentsScreen as default } from "@/domains/schedules";
