export { NewTemplateScreen as default } from "@/domains/templates";
