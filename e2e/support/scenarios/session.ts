import { createEmail, createUserSession } from "@dev/testing/testOrganisation";

import { signOutMember } from "@/api";

import { enterCode, requestCode } from "../accounts";
import { pressButtons, waitUntilLoaded } from "../screenTour";
import type { Scenario, ScenarioContext } from "./scenario";

export const SESSION_SCENARIOS: Scenario[] = [
  visitSignIn,
  visitEmptyJoin,
  visitNoAccess,
  visitEndedSession,
  visitStartupFailures,
  visitCrash,
];

async function visitSignIn({ openPhone, visitState }: ScenarioContext): Promise<void> {
  const email = createEmail();
  const page = await openPhone(undefined, "/sign-in");
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.context().setOffline(true);
  await pressButtons(page, "Send code");
  await visitState(page, "sign-in.no-connection", "Can't connect");

  await page.context().setOffline(false);
  await page.reload();
  const code = await requestCode(page, email);
  await visitState(page, "sign-in.code", "Check your email");
  await enterCode(page, code === "000000" ? "111111" : "000000");
  await visitState(page, "sign-in.code-wrong", "That code isn't right");
  await page.context().setOffline(true);
  await enterCode(page, code);
  await visitState(page, "sign-in.code-no-connection", "Can't connect");
}

async function visitEmptyJoin(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const session = await createUserSession(organisation.serverUrl, createEmail());
  await visitState(await openPhone({ session }, "/join"), "join.no-invites", "No invites yet");
}

async function visitNoAccess({ showcase, openPhone, visitState }: ScenarioContext): Promise<void> {
  const page = await openPhone({ session: showcase.sessions.worker }, "/admin/sites");
  await visitState(page, "no-access", "No access");
}

async function visitEndedSession(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const worker = await organisation.createMember("worker");
  await signOutMember({ client: organisation.admin.client, path: { id: worker.id } });
  await visitState(await openPhone(worker), "welcome.session-ended", "You've been signed out");
}

async function visitStartupFailures(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const page = await openPhone(organisation.admin, "/?unconfigured");
  await visitState(page, "startup.not-configured", "Roundmark is not configured");

  await page.addInitScript(() => Reflect.deleteProperty(IDBFactory.prototype, "open"));
  await page.goto("/");
  await visitState(page, "startup.unreadable-storage", "Can't open your saved work");
}

async function visitCrash(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const page = await openPhone(organisation.admin, "/more");
  await waitUntilLoaded(page);
  // The dashboard formats numbers, so it throws while rendering.
  await page.evaluate(() => Reflect.deleteProperty(Intl.NumberFormat.prototype, "format"));
  await page.getByRole("tab", { name: "Dashboard" }).click();
  await visitState(page, "crash", "That screen had to close");
}
