export { MemberScreen as default } from "@/domains/members";
