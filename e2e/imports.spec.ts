import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { listInvites, listSites } from "@/api";

import { pickFiles } from "./support/filePicker";
import { expect, test } from "./support/fixtures";

const PROCEDURE_PATH = "/manager/templates/import";
const SITES_PATH = "/admin/sites/import";

function chooseFile(page: Page, content: string | Buffer, name = "import.csv") {
  const file = { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
  return pickFiles(page.getByRole("button", { name: "Choose a file" }), file);
}

async function chooseOption(page: Page, fieldName: string, optionName: string) {
  await page.getByRole("button", { name: fieldName }).click();
  await page.getByRole("radio", { name: optionName }).click();
}

async function previewText(page: Page, text: string) {
  await page.getByLabel("Or paste the text").fill(text);
  await page.getByRole("button", { name: "Preview" }).click();
}

test.describe("imports", { tag: "@import-export" }, () => {
  test("pasted text becomes a draft in the editor", async ({ organisation, openPhone }) => {
    const page = await openPhone(organisation.admin, PROCEDURE_PATH);
    await previewText(
      page,
      "# Forklift check\n\n## Before starting\n1. Forks are straight\n2. Does the horn sound?"
    );
    await expect(page.getByRole("group", { name: "Steps: 2" })).toBeVisible();

    await page.getByRole("button", { name: "Create draft" }).click();

    await expect(page).toHaveURL(/\/manager\/templates\/.+\/edit$/);
    await expect(page.getByText("Does the horn sound?")).toBeVisible();
  });

  test("a manager chooses which column holds the steps", async ({ organisation, openPhone }) => {
    const page = await openPhone(organisation.admin, PROCEDURE_PATH);
    await chooseFile(page, "Area,Check,Welsh\nYard,Gate is locked,Mae'r giât ar glo\n");

    await page.getByRole("radio", { name: "Columns" }).click();
    await chooseOption(page, "Column C · Welsh", "Step text");
    await page.getByRole("radio", { name: "Steps" }).click();

    await expect(page.getByText("Mae'r giât ar glo")).toBeVisible();
    await expect(page.getByText("Gate is locked")).toBeHidden();
  });

  test("a procedure of more than 500 steps is refused with its count", async ({
    organisation,
    openPhone,
  }) => {
    const page = await openPhone(organisation.admin, PROCEDURE_PATH);

    await previewText(
      page,
      Array.from({ length: 501 }, (_, index) => `- Shelf ${index} is clean`).join("\n")
    );

    await expect(page.getByRole("alert")).toContainText("This has 501 steps");
    await expect(page.getByRole("button", { name: "Create draft" })).toBeDisabled();
  });

  test("a damaged file gets a message that names the cause", async ({
    organisation,
    openPhone,
  }) => {
    const page = await openPhone(organisation.admin, PROCEDURE_PATH);

    await chooseFile(page, "PK\x03\x04 truncated", "checks.xlsx");

    await expect(page.getByRole("alert")).toContainText("This file is damaged");
  });

  test("sites without a time zone are imported in the chosen one", async ({
    organisation,
    openPhone,
  }) => {
    const page = await openPhone(organisation.admin, SITES_PATH);
    await chooseFile(page, "Store No.;Store Name\n0007;Harbour Street\n");

    await chooseOption(page, "Time zone for sites without one", "London, United Kingdom");
    await page.getByRole("button", { name: "Import 1 site" }).click();

    await expect(page.getByText("1 site imported")).toBeVisible();
    expect((await listSites({ client: organisation.admin.client })).data).toContainEqual(
      expect.objectContaining({ code: "0007", name: "Harbour Street", timeZone: "Europe/London" })
    );
  });

  test("the shared sample file previews without errors", async ({ organisation, openPhone }) => {
    const page = await openPhone(organisation.admin, SITES_PATH);
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: "Share a sample file" }).click();

    await chooseFile(page, await readFile(await (await download).path()));

    await expect(page.getByRole("group", { name: "Errors: 0" })).toBeVisible();
    await expect(page.getByRole("button", { name: /^Import \d+ sites$/ })).toBeEnabled();
  });

  test("a member import invites the valid rows and names the others", async ({
    organisation,
    openPhone,
  }) => {
    const page = await openPhone(organisation.admin, "/admin/members/import");
    await chooseFile(page, "Email,Name,Sites\nzoe@example.com,Zoë Hart,A\nno-address,Max Lee,A\n");
    await expect(page.getByText("Row 3")).toBeVisible();
    await expect(page.getByText("“no-address” isn't an email address.")).toBeVisible();

    await page.getByRole("button", { name: "Import 1 member" }).click();

    await expect(page.getByText("1 member imported")).toBeVisible();
    const { items } = (await listInvites({ client: organisation.admin.client })).data;
    expect(items.map(({ email }) => email)).toEqual(["zoe@example.com"]);
  });
});
