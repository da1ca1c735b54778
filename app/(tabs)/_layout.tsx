export { TabsLayout as default } from "@/bootstrap/TabsLayout";
