export { RunScreen as default } from "@/domains/runs";
