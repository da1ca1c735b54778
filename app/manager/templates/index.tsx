export { TemplatesScreen as default } from "@/domains/templates";
