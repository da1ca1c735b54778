import type { MemberOption } from "@/api";

import { addMissingOptions, filterMembersBySites, listReplacementMembers } from "./options";

const MEMBERS: MemberOption[] = [
  { id: "admin", name: "Chris Okafor", role: "admin", siteIds: [] },
  { id: "worker-a", name: "Alex Morgan", role: "worker", siteIds: ["site-a"] },
  { id: "auditor-a", name: "Jo Patel", role: "auditor", siteIds: ["site-a"] },
  { id: "worker-b", name: "Robin Hale", role: "worker", siteIds: ["site-b"] },
];

test("offers a site's members and every admin", () => {
  const members = filterMembersBySites(MEMBERS, ["site-b"]);

  expect(members.map(({ id }) => id)).toEqual(["admin", "worker-b"]);
});

test("offers the other members of an assignee's sites as replacements", () => {
  const members = listReplacementMembers(MEMBERS, { memberId: "worker-a" });

  expect(members.map(({ id }) => id)).toEqual(["admin", "auditor-a"]);
});

test("adds only the fallbacks that the options lack", () => {
  const option = { value: "site-a", label: "Site A" };
  const savedSites = [
    { id: "site-a", name: "Site A" },
    { id: "site-b", name: "Site B" },
  ];

  expect(addMissingOptions([option], savedSites, "Deactivated")).toEqual([
    { value: "site-b", label: "Site B", description: "Deactivated" },
    option,
  ]);
});
