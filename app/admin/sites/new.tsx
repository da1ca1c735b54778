export { SiteFormScreen as default } from "@/domains/sites";
