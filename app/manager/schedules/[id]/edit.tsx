export { EditScheduleScreen as default } from "@/domains/schedules";
