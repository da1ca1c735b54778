import type { Role } from "@/api";

export const ROLE_LABELS: Record<Role, string> = {
  worker: "Worker",
  auditor: "Auditor",
  manager: "Manager",
  executive: "Executive",
  admin: "Admin",
};

export const ALL_ROLES: readonly Role[] = ["worker", "auditor", "manager", "executive", "admin"];
/** Run checklists and work on issues. */
export const FIELD_ROLES: readonly Role[] = ["worker", "auditor", "manager", "admin"];
/** Read Live Status, the dashboard and bulk exports. */
export const OVERSIGHT_ROLES: readonly Role[] = ["manager", "executive", "admin"];
export const MANAGER_ROLES: readonly Role[] = ["manager", "admin"];
export const ADMIN_ROLES: readonly Role[] = ["admin"];
