export { SyncStatusScreen as default } from "@/domains/syncStatus";
