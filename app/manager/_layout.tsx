import { MANAGER_ROLES, createGuardedLayout } from "@/domains/session";

export default createGuardedLayout(MANAGER_ROLES);
