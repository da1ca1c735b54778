export { IssueScreen as default } from "@/domains/issues";
