export { AuthLayout as default } from "@/domains/auth";
