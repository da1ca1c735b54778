export { RunChangesScreen as default } from "@/domains/history";
