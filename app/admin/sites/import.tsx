export { SiteImportScreen as default } from "@/domains/imports";
