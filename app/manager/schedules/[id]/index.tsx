export { ScheduleScreen as default } from "@/domains/schedules";
