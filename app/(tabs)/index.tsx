export { HomeScreen as default } from "@/domains/home";
