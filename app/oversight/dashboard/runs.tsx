export { RunsDrillDownScreen as default } from "@/domains/dashboard";
