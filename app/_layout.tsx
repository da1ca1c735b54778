export { CrashScreen as ErrorBoundary } from "@/bootstrap/CrashScreen";
export { RootLayout as default } from "@/bootstrap/RootLayout";
