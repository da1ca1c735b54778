export { SignInScreen as default } from "@/domains/auth";
