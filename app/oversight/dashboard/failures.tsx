export { FailuresDrillDownScreen as default } from "@/domains/dashboard";
