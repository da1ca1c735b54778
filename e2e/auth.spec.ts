import { buildContent, buildStep } from "@dev/testing/builders";
import { findSignInCode, setServerTime } from "@dev/testing/devRoutes";
import { fetchRun } from "@dev/testing/runs";
import { createEmail, TestOrganisation } from "@dev/testing/testOrganisation";
import { TEST_START_TIME } from "@dev/testing/testServer";
import { addMinutes } from "date-fns/addMinutes";

import * as api from "@/api";

import {
  confirmSheet,
  createOrganisation,
  enterCode,
  openFromMore,
  requestCode,
  signInByCode,
  waitForInviteCode,
} from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { RunPage } from "./support/runPage";

async function inviteWorker({ admin, site, serverUrl }: TestOrganisation, email: string) {
  const body: api.InviteInput = { email, name: "Priya Nair", role: "worker", siteIds: [site.id] };
  await api.createInvite({ client: admin.client, body });
  return waitForInviteCode(serverUrl, email);
}

function buildChecklist(stepCount: number) {
  return buildContent(Array.from({ length: stepCount }, () => buildStep()));
}

test(
  "a new user creates an empty organisation",
  { tag: "@acceptance-01" },
  async ({ openPhone }) => {
    const page = await openPhone();

    await signInByCode(page, createEmail());
    await createOrganisation(page, "Fernhill Foods", "Chris Okafor");

    await expect(page.getByText("No assignments yet")).toBeVisible();
    await openFromMore(page, "Templates");
    await expect(page.getByRole("heading", { name: "Create your first checklist" })).toBeVisible();
  }
);

test("sign-in recovers from no connection and a wrong code", async ({ serverUrl, openPhone }) => {
  const email = createEmail();
  const page = await openPhone(undefined, "/sign-in");
  await page.route("**/auth/code", (route) => route.abort(), { times: 1 });

  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("alert")).toContainText("Can't connect");
  await page.getByRole("button", { name: "Retry" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  const code = await findSignInCode(serverUrl, email);
  await enterCode(page, code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("That code isn't right");
  await enterCode(page, code);

  await expect(page.getByRole("heading", { name: "Get started" })).toBeVisible();
});

test("an expired code is replaced by resending", async ({ serverUrl, openPhone }) => {
  const email = createEmail();
  const page = await openPhone(undefined, "/sign-in");
  const expiredCode = await requestCode(page, email);
  await setServerTime(serverUrl, addMinutes(TEST_START_TIME, 15));
  await page.clock.setFixedTime(addMinutes(Date.now(), 15));

  await enterCode(page, expiredCode);
  await expect(page.getByRole("alert")).toContainText("That code has expired");
  await page.getByRole("button", { name: "Resend code" }).click();
  await expect(page.getByText("We sent a new code")).toBeVisible();
  await enterCode(page, await findSignInCode(serverUrl, email));

  await expect(page.getByRole("heading", { name: "Get started" })).toBeVisible();
});

test("a signed-out user joins by an invite link", async ({ organisation, openPhone }) => {
  const email = createEmail();
  const page = await openPhone(
    undefined,
    `/invite?code=${await inviteWorker(organisation, email)}`
  );

  await enterCode(page, await requestCode(page, email));
  await page.getByRole("button", { name: "Accept invite" }).click();

  await page.getByRole("tab", { name: "More" }).click();
  await expect(page.getByText("Worker · Fernhill Foods")).toBeVisible();
});

test("an invite link outlasts changing to the invited email", async ({
  organisation,
  openPhone,
}) => {
  const email = createEmail();
  const code = await inviteWorker(organisation, email);
  const page = await openPhone(organisation.admin, `/invite?code=${code}`);
  await page.getByRole("button", { name: "Accept invite" }).click();
  await expect(page.getByRole("alert")).toContainText("This invite was sent to another email");

  await page.getByRole("button", { name: "Use another email" }).click();
  await confirmSheet(page, "Sign out");
  await enterCode(page, await requestCode(page, email));

  await expect(page.getByRole("textbox", { name: "Invite code" })).toHaveValue(code);
});

test("switching organisation leaves nothing of the previous one", async ({
  serverUrl,
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  await organisation.assignChecklist(buildChecklist(1), worker);
  const otherOrganisation = await TestOrganisation.create(serverUrl);
  await api.updateOrganisation({
    client: otherOrganisation.admin.client,
    body: { name: "Northgate" },
  });
  const code = await inviteWorker(otherOrganisation, worker.session.email);
  const page = await openPhone(worker);
  await expect(page.getByText("Chiller checks")).toBeVisible();

  await openFromMore(page, "Switch organisation");
  await confirmSheet(page, "Enter an invite code");
  await page.getByRole("textbox", { name: "Invite code" }).fill(code.toLowerCase());
  await page.getByRole("button", { name: "Accept invite" }).click();
  await expect(page.getByText("No assignments yet")).toBeVisible();
  await expect(page.getByText(/Chiller checks|Fernhill Foods/)).toHaveCount(0);

  await openFromMore(page, "Settings");
  await page.getByRole("button", { name: "Switch organisation" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Fernhill Foods" }).click();
  await expect(page.getByText("Chiller checks")).toBeVisible();
  await expect(page.getByText(/Northgate|Settings/)).toHaveCount(0);
});

test("a run survives a 401 at step 5 of 10", async ({ organisation, openPhone }) => {
  const { admin } = organisation;
  const worker = await organisation.createMember("worker");
  const assignment = await organisation.assignChecklist(buildChecklist(10), worker);
  const page = await openPhone(worker);
  const run = new RunPage(page);
  await run.openFromHome("Chiller checks");
  await page.context().setOffline(true);
  await run.chooseAnswers(...Array(4).fill("Pass"));
  await run.waitForStep(5);

  await api.signOutMember({ client: admin.client, path: { id: worker.id } });
  await page.context().setOffline(false);
  await expect(page.getByText("Any work waiting to sync is safe on this phone")).toBeVisible();
  await signInByCode(page, worker.session.email);
  await run.openFromHome("Chiller checks");
  await run.waitForStep(5);
  await run.chooseAnswers(...Array(6).fill("Pass"));
  await run.submitRun();

  await expect(async () => {
    const { summary, answers } = await fetchRun(admin, assignment.id);
    expect(summary.completedAt).toBeDefined();
    expect(answers).toHaveLength(10);
  }).toPass({ timeout: 15_000 });
});

test("pending work waits for its own member on a shared phone", async ({
  organisation,
  openPhone,
}) => {
  const { admin } = organisation;
  const firstWorker = await organisation.createMember("worker");
  const secondWorker = await organisation.createMember("worker", { name: "Priya Nair" });
  const assignment = await organisation.assignChecklist(buildChecklist(2), firstWorker);
  const page = await openPhone(firstWorker);
  const run = new RunPage(page);
  await run.openFromHome("Chiller checks");
  await page.context().setOffline(true);
  await run.chooseAnswers("Pass");
  await run.waitForStep(2);
  await page.goBack();

  await openFromMore(page, "Sign out");
  await expect(page.getByRole("dialog")).toContainText("Your work stays on this phone");
  await confirmSheet(page, "Sign out");
  await expect(page.getByRole("heading", { name: "Roundmark" })).toBeVisible();
  await page.context().setOffline(false);
  await signInByCode(page, secondWorker.session.email);
  await expect(page.getByText("No assignments yet")).toBeVisible();
  await expect(page.getByRole("button", { name: "Sync status: Synced" })).toBeVisible();
  await expect(page.getByText(firstWorker.profile.name)).toHaveCount(0);
  await expect(fetchRun(admin, assignment.id)).rejects.toMatchObject({ status: 404 });

  await openFromMore(page, "Sign out");
  await confirmSheet(page, "Sign out");
  await signInByCode(page, firstWorker.session.email);
  await expect(async () => {
    const { answers } = await fetchRun(admin, assignment.id);
    expect(answers).toMatchObject([{ authorId: firstWorker.id }]);
  }).toPass({ timeout: 15_000 });
});
