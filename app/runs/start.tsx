export { StartRunScreen as default } from "@/domains/runs";
