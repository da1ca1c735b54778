export { SitesScreen as default } from "@/domains/sites";
