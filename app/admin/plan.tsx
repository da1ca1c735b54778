export { PlanScreen as default } from "@/domains/organisation";
