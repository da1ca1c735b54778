import { buildContent, buildStep } from "@dev/testing/builders";
import { createEmail } from "@dev/testing/testOrganisation";

import { getMember } from "@/api";

import {
  addSites,
  chooseRole,
  confirmSheet,
  openFromMore,
  sendInvite,
  signInByCode,
  waitForInviteCode,
} from "./support/accounts";
import { expect, test } from "./support/fixtures";

test("an invited person joins with the role of the edited invite", async ({
  organisation,
  openPhone,
}) => {
  const email = createEmail();
  const page = await openPhone(organisation.admin, "/admin/members");
  await page.getByRole("button", { name: "Invite", exact: true }).click();
  await sendInvite(page, { email, name: "Priya Nair" });
  await page.getByRole("button", { name: "Priya Nair" }).click();
  await chooseRole(page, "Auditor");
  await page.getByRole("button", { name: "Save changes" }).click();
  await expect(page.getByRole("button", { name: "Priya Nair" })).toContainText("Auditor · Site A");

  const inviteePage = await openPhone();
  await signInByCode(inviteePage, email);
  await expect(inviteePage.getByRole("button", { name: /^(Join|Create) / })).toHaveText([
    /Join Fernhill Foods/,
    /Create organisation/,
  ]);
  await inviteePage.getByRole("button", { name: "Join Fernhill Foods" }).click();

  await inviteePage.getByRole("tab", { name: "More" }).click();
  await expect(inviteePage.getByText("Auditor · Fernhill Foods")).toBeVisible();
});

test("an admin resends an invite, then revokes it", async ({
  serverUrl,
  organisation,
  openPhone,
}) => {
  const email = createEmail();
  const page = await openPhone(organisation.admin, "/admin/members");
  await page.getByRole("button", { name: "Invite", exact: true }).click();
  const firstCode = await sendInvite(page, { email, name: "Priya Nair" });
  await page.getByRole("radio", { name: "Invited" }).click();
  await page.getByRole("button", { name: "Priya Nair" }).click();

  await page.getByRole("button", { name: "Resend invite" }).click();
  await confirmSheet(page, "Resend");
  await expect.poll(() => waitForInviteCode(serverUrl, email)).not.toBe(firstCode);
  await page.getByRole("button", { name: "Revoke invite" }).click();
  await confirmSheet(page, "Revoke");

  await expect(page.getByRole("heading", { name: "No pending invites" })).toBeVisible();
});

test("an admin finds a member and changes their access", async ({ organisation, openPhone }) => {
  await organisation.createSite("Mill Lane");
  await organisation.createMember("worker", { name: "Zoë Müller" });
  const page = await openPhone(organisation.admin, "/admin/members");
  await expect(page.getByRole("group", { name: "Active: 2" })).toBeVisible();
  await page.getByRole("searchbox").fill("muller");
  await expect(page.getByRole("button", { name: "Chris Okafor" })).toBeHidden();

  await page.getByRole("button", { name: "Zoë Müller" }).click();
  await chooseRole(page, "Manager");
  await addSites(page, ["Mill Lane"]);
  await page.getByRole("button", { name: "Save changes" }).click();

  await expect(page.getByRole("button", { name: "Zoë Müller" })).toContainText(
    "Manager · Mill Lane + 1 more"
  );
});

test("deactivating offers to reassign upcoming work first", async ({ organisation, openPhone }) => {
  const worker = await organisation.createMember("worker");
  await organisation.assignChecklist(buildContent([buildStep()]), worker);
  const page = await openPhone(organisation.admin, `/admin/members/${worker.id}`);

  await page.getByRole("button", { name: "Deactivate member" }).click();
  await confirmSheet(page, "Reassign their work first");

  await expect(page).toHaveURL(`/manager/assignments?memberId=${worker.id}`);
  await expect(page.getByText("Chiller checks")).toBeVisible();
  const { data: member } = await getMember({
    client: organisation.admin.client,
    path: { id: worker.id },
  });
  expect(member.active).toBe(true);
});

test("a deactivated member is refused until they are reactivated", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  const page = await openPhone(organisation.admin, `/admin/members/${worker.id}`);

  await page.getByRole("button", { name: "Deactivate member" }).click();
  await confirmSheet(page, "Deactivate");
  await page.getByRole("button", { name: "Reactivate member" }).click();
  const workerPage = await openPhone(worker);
  await expect(workerPage.getByText("An admin turned off your access")).toBeVisible();

  await confirmSheet(page, "Reactivate");
  await expect(page.getByText("Member reactivated")).toBeVisible();
  await signInByCode(workerPage, worker.session.email);
  await expect(workerPage.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("Plan shows a cancelled, a failed and a successful purchase", async ({
  organisation,
  openPhone,
}) => {
  const page = await openPhone(organisation.admin, "/admin/plan?devMenu");

  for (const [outcome, expectedText] of [
    ["Is cancelled", "Purchase cancelled"],
    ["Fails", "The purchase didn't go through"],
    ["Succeeds", "Current plan"],
  ] as const) {
    await page.getByRole("button", { name: "Dev menu" }).click();
    await page.getByRole("radio", { name: outcome }).click();
    await confirmSheet(page, "Close");
    await page.getByRole("button", { name: "Choose Team" }).click();

    await expect(page.getByText(expectedText)).toBeVisible();
  }
});

test("Plan restores an earlier purchase", async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, "/admin/plan");
  await page.getByRole("button", { name: "Choose Team" }).click();

  await page.getByRole("button", { name: "Restore purchases" }).click();

  await expect(page.getByText("Purchases restored")).toBeVisible();
});

test("settings outlast a restart", async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, "/account/settings");
  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("switch", { name: "Advance on pass" }).click();
  await page.getByRole("button", { name: "Name Chris Okafor" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Chris Adeyemi");
  await confirmSheet(page, "Save name");
  await expect(page.getByRole("button", { name: "Name Chris Adeyemi" })).toBeVisible();

  await page.reload();

  await expect(page.getByRole("button", { name: "Name Chris Adeyemi" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await expect(page.getByRole("switch", { name: "Advance on pass" })).not.toBeChecked();
});

test("a screen that throws is reported, and the app reopens", async ({
  organisation,
  openPhone,
}) => {
  const page = await openPhone(organisation.admin);
  await expect(page.getByText("No assignments yet")).toBeVisible();
  // Sites normalises its search text while it renders.
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, "normalize"));
  const crashReport = page.waitForEvent("console", (message) =>
    message.text().startsWith("Crash report")
  );

  await openFromMore(page, "Sites");
  await page.getByRole("button", { name: "Reopen Roundmark" }).click();

  expect((await crashReport).text()).toBe("Crash report: TypeError");
  await expect(page.getByText("No assignments yet")).toBeVisible();
});
