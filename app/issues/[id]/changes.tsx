export { IssueChangesScreen as default } from "@/domains/history";
