export { TemplateScreen as default } from "@/domains/templates";
