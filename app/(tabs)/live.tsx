export { LiveStatusScreen as default } from "@/domains/live";
