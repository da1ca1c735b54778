import { findLastEmail, findSignInCode } from "@dev/testing/devRoutes";
import { expect, type Page } from "@playwright/test";

const INVITE_LINK_PATTERN = /roundmark:\/\/invite\?code=(\S+)/;

interface Invitee {
  email: string;
  name: string;
  /** Defaults to the form's own choice, "Worker". */
  roleLabel?: string;
  /** An organisation's only site is selected already. */
  siteNames?: string[];
}

/** Signs in from Welcome with the emailed code. */
export async function signInByCode(page: Page, email: string): Promise<void> {
  await page.getByRole("button", { name: "Continue with email" }).click();
  await enterCode(page, await requestCode(page, email));
}

/** Submits `email` on the sign-in screen, and returns the code that the server sent to it. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  return findSignInCode(new URL(page.url()).origin, email);
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole("textbox", { name: "Sign-in code" }).pressSequentially(code);
}

/** Creates an organisation from the screen that a user without a membership sees. */
export async function createOrganisation(
  page: Page,
  name: string,
  memberName: string
): Promise<void> {
  await page.getByRole("button", { name: "Create organisation" }).click();
  await page.getByRole("textbox", { name: "Organisation name" }).fill(name);
  await page.getByRole("textbox", { name: "Your name" }).fill(memberName);
  await page.getByRole("button", { name: "Create organisation", exact: true }).click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

/** Opens the row `title` of More, from any tab. */
export async function openFromMore(page: Page, title: string): Promise<void> {
  await page.getByRole("tab", { name: "More" }).click();
  await page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

/** Sends an invite from the open "Invite member" form, and returns its emailed code. */
export async function sendInvite(page: Page, invitee: Invitee): Promise<string> {
  await page.getByRole("textbox", { name: "Email" }).fill(invitee.email);
  await page.getByRole("textbox", { name: "Name" }).fill(invitee.name);
  if (invitee.roleLabel) await chooseRole(page, invitee.roleLabel);
  if (invitee.siteNames) await addSites(page, invitee.siteNames);
  await page.getByRole("button", { name: "Send invite" }).click();
  await expect(page.getByRole("heading", { name: "Invite member" })).toBeHidden();
  return waitForInviteCode(new URL(page.url()).origin, invitee.email);
}

export async function chooseRole(page: Page, roleLabel: string): Promise<void> {
  await page.getByRole("button", { name: /^Role:/ }).click();
  await page.getByRole("radio", { name: new RegExp(`^${roleLabel}`) }).click();
}

export async function addSites(page: Page, siteNames: string[]): Promise<void> {
  await page.getByRole("button", { name: /^Sites:/ }).click();
  for (const name of siteNames) await page.getByRole("checkbox", { name }).check();
  await page.getByRole("button", { name: "Done" }).click();
}

/** Returns the code once the last email to `email` is an invite. */
export async function waitForInviteCode(serverUrl: string, email: string): Promise<string> {
  async function findInviteCode(): Promise<string> {
    return (await findLastEmail(serverUrl, email))?.body.match(INVITE_LINK_PATTERN)?.[1] ?? "";
  }
  await expect.poll(findInviteCode).not.toBe("");
  return findInviteCode();
}

/** Presses the button `label` in the open sheet. */
export async function confirmSheet(page: Page, label: string): Promise<void> {
  await page.getByRole("dialog").getByRole("button", { name: label, exact: true }).click();
}
