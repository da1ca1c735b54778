export { RootLayout as default } from "@/bootstrap/RootLayout";
