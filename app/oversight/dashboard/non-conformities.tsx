export { NonConformitiesDrillDownScreen as default } from "@/domains/dashboard";
