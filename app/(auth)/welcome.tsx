export { WelcomeScreen as default } from "@/domains/auth";
