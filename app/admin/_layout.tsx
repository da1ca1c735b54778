import { ADMIN_ROLES, createGuardedLayout } from "@/domains/session";

export default createGuardedLayout(ADMIN_ROLES);
