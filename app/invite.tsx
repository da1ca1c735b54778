export { InviteScreen as default } from "@/domains/auth";
