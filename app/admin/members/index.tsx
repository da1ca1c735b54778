export { MembersScreen as default } from "@/domains/members";
