export { DashboardScreen as default } from "@/domains/dashboard";
