export { ReportScreen as default } from "@/domains/reports";
