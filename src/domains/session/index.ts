export { createGuardedLayout, RoleGuard } from "./components/RoleGuard";
export { describeSyncState, SyncChip } from "./components/SyncChip";
export { TabScreen } from "./components/TabScreen";
export * from "./hooks";
export * from "./roles";
export { SessionProvider } from "./SessionProvider";
