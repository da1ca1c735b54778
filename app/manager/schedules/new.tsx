export { NewScheduleScreen as default } from "@/domains/schedules";
