import { expect, test } from "./support/fixtures";

const FIELD_TABS = ["Home", "Actions", "History", "More"];
const MANAGER_TABS = ["Home", "Live", "Issues", "Dashboard", "More"];
const TITLES_BY_TAB: Record<string, string> = {
  Home: "Today",
  Live: "Live Status",
  Issues: "Issues & Actions",
};

for (const [role, tabs] of [
  ["worker", FIELD_TABS],
  ["auditor", FIELD_TABS],
  ["manager", MANAGER_TABS],
  ["admin", MANAGER_TABS],
  ["executive", ["Dashboard", "Live", "History", "More"]],
] as const) {
  test(`the ${role} role opens each of its own tabs`, async ({ organisation, openPhone }) => {
    const page = await openPhone(await organisation.createMember(role));

    await expect(page.getByRole("tab")).toHaveText(tabs.map((tab) => new RegExp(tab)));
    for (const tab of tabs) {
      await page.getByRole("tab", { name: tab }).click();
      await expect(page.getByRole("heading", { level: 1 })).toHaveText([TITLES_BY_TAB[tab] ?? tab]);
    }
  });
}

for (const [role, path] of [
  ["worker", "/dashboard"],
  ["manager", "/admin/members"],
  ["executive", "/manager/templates"],
] as const) {
  test(`a link to ${path} turns the ${role} role away`, async ({ organisation, openPhone }) => {
    const page = await openPhone(await organisation.createMember(role), path);

    await expect(page.getByRole("heading", { name: "Your role can't open this" })).toBeVisible();
  });
}
