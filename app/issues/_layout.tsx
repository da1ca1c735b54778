import { ALL_ROLES, createGuardedLayout } from "@/domains/session";

export default createGuardedLayout(ALL_ROLES);
