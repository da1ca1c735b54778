export { TriageScreen as default } from "@/domains/issues";
