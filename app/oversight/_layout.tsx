import { OVERSIGHT_ROLES, createGuardedLayout } from "@/domains/session";

export default createGuardedLayout(OVERSIGHT_ROLES);
