import { addFault } from "@dev/testing/devRoutes";

import { expect, test } from "./support/fixtures";

test("an admin adds a site in another time zone", async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, "/admin/sites");

  await page.getByRole("button", { name: "Add site" }).click();
  await page.getByLabel("Name").fill("Köln Süd");
  await page.getByLabel("Code").fill("0102");
  await page.getByRole("button", { name: "Time zone" }).click();
  await page.getByRole("dialog").getByRole("searchbox").fill("berlin");
  await page.getByRole("radio", { name: "Berlin, Germany" }).click();
  await page.getByRole("button", { name: "Save site" }).click();

  await expect(page.getByRole("button", { name: "Köln Süd" })).toContainText("0102 · Berlin time");
});

test("leaving an edited site asks first", async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, "/admin/sites");
  await page.getByRole("button", { name: "Site A" }).click();
  await page.getByLabel("Name").fill("Harbour Street");

  await page.getByRole("button", { name: "Go back" }).click();
  await page.getByRole("button", { name: "Keep editing" }).click();

  await expect(page.getByLabel("Name")).toHaveValue("Harbour Street");
});

test("an admin deactivates a site", async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, "/admin/sites");
  await page.getByRole("button", { name: "Site A" }).click();

  await page.getByRole("button", { name: "Deactivate site" }).click();
  await page.getByRole("button", { name: "Deactivate", exact: true }).click();
  await page.getByRole("button", { name: "Go back" }).click();

  await expect(page.getByRole("button", { name: "Site A" })).toContainText("Deactivated");
});

test("a list that fails to load offers Retry", async ({ organisation, openPhone, serverUrl }) => {
  await addFault(serverUrl, { kind: "server_error", pathPrefix: "/sites", count: 1 });
  const page = await openPhone(organisation.admin, "/admin/sites");

  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByRole("button", { name: "Site A" })).toBeVisible();
});
