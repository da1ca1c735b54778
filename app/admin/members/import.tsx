export { MemberImportScreen as default } from "@/domains/imports";
