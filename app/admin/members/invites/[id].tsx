export { PendingInviteScreen as default } from "@/domains/members";
