export { SiteScreen as default } from "@/domains/sites";
