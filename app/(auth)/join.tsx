export { JoinScreen as default } from "@/domains/auth";
