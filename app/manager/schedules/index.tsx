export { SchedulesScreen as default } from "@/domains/schedules";
