import { createGuardedLayout, MANAGER_ROLES } from "@/domains/session";

export default createGuardedLayout(MANAGER_ROLES);
