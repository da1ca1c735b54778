export { ReportIssueScreen as default } from "@/domains/issues";
