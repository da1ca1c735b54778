export { ProcedureImportScreen as default } from "@/domains/imports";
