export { AssignmentScreen as default } from "@/domains/schedules";
