export { ActionsScreen as default } from "@/domains/issues";
