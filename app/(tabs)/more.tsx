export { MoreScreen as default } from "@/domains/settings";
