export { InviteMemberScreen as default } from "@/domains/members";
