import { createGuardedLayout, OVERSIGHT_ROLES } from "@/domains/session";

export default createGuardedLayout(OVERSIGHT_ROLES);
