export { InboxScreen as default } from "@/domains/notifications";
