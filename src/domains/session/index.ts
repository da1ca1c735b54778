export { createGuardedLayout, RoleGuard } from "./components/RoleGuard";
export { describeSyncState } from "./components/SyncChip";
export { TabScreen } from "./components/TabScreen";
export * from "./hooks";
export { SEARCH_OPTIONS } from "./queryClient";
export * from "./roles";
export { SessionProvider } from "./SessionProvider";
