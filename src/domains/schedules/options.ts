import type { MemberOption } from "@/api";
import type { Option } from "@/components";

/**
 * Returns `options`, preceded by the `fallbacks` that it lacks. A value that is chosen but no longer
 * on offer must stay in its picker, so that it has a name and can be removed.
 */
export function addMissingOptions(
  options: readonly Option[],
  fallbacks: readonly { id: string; name: string }[],
  description: string
): Option[] {
  const values = new Set(options.map(({ value }) => value));
  const missingOptions = fallbacks
    .filter(({ id }) => !values.has(id))
    .map(({ id, name }) => ({ value: id, label: name, description }));
  return [...missingOptions, ...options];
}

/** Returns the members who can access one of `siteIds`, or all of them if it is empty. */
export function filterMembersBySites(
  members: readonly MemberOption[],
  siteIds: readonly string[]
): readonly MemberOption[] {
  if (siteIds.length === 0) return members;
  const siteIdSet = new Set(siteIds);
  return members.filter(
    (member) => member.role === "admin" || member.siteIds.some((id) => siteIdSet.has(id))
  );
}

/** Returns the other members who work at `siteId`, or without it at any site of `memberId`. */
export function listReplacementMembers(
  members: readonly MemberOption[],
  { memberId, siteId }: { memberId?: string; siteId?: string }
): MemberOption[] {
  const assignee = members.find(({ id }) => id === memberId);
  const assigneeSiteIds = assignee && assignee.role !== "admin" ? assignee.siteIds : [];
  return filterMembersBySites(members, siteId ? [siteId] : assigneeSiteIds).filter(
    ({ id }) => id !== memberId
  );
}
