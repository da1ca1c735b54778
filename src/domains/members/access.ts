import type { Member, Role } from "@/api";

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  worker: "Runs checklists and reports issues at their sites.",
  auditor: "Does what a worker does, and can start audits.",
  manager: "Builds checklists, schedules work and verifies fixes at their sites.",
  executive: "Reads the dashboard, live status and history of every site.",
  admin: "Manages every site, the members and the organisation.",
};

export function canAccessEverySite(role: Role): boolean {
  return role === "executive" || role === "admin";
}

/** Returns "All sites", "No sites", "Mill Lane" or "Mill Lane + 4 more". */
export function describeSites({
  role,
  siteIds,
  siteNames,
}: Pick<Member, "role" | "siteIds" | "siteNames">): string {
  if (canAccessEverySite(role)) return "All sites";
  const [firstName] = siteNames;
  if (firstName === undefined) return "No sites";
  return siteIds.length === 1 ? firstName : `${firstName} + ${siteIds.length - 1} more`;
}
