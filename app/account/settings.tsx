export { SettingsScreen as default } from "@/domains/settings";
