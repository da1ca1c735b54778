export { TemplateEditorScreen as default } from "@/domains/templates";
