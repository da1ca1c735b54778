export { ExportScreen as default } from "@/domains/exports";
