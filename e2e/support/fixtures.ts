import path from "node:path";

import { setServerTime } from "@dev/testing/devRoutes";
import { startDevServer } from "@dev/testing/serverProcess";
import { type TestMember, TestOrganisation } from "@dev/testing/testOrganisation";
import { TEST_START_TIME } from "@dev/testing/testServer";
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from "@playwright/test";

export { expect };

/** `npm run build:preview` writes the app here. */
const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dev/dist");

interface TestFixtures {
  /** The worker's own server. Each test starts with its clock at `TEST_START_TIME`. */
  serverUrl: string;
  organisation: TestOrganisation;
  /** Opens the app at `path` on a new phone, signed in if `member` is given. */
  openPhone: (
    member?: Pick<TestMember, "session">,
    path?: string,
    options?: BrowserContextOptions
  ) => Promise<Page>;
}

export const test = base.extend<TestFixtures, { workerServerUrl: string }>({
  workerServerUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern
    async ({}, provideUrl) => {
      const server = await startDevServer([`-web-directory=${PREVIEW_DIRECTORY}`]);
      await provideUrl(server.url);
      await server.stopServer();
    },
    { scope: "worker" },
  ],

  serverUrl: async ({ workerServerUrl }, provideUrl) => {
    await setServerTime(workerServerUrl, TEST_START_TIME);
    await provideUrl(workerServerUrl);
  },

  organisation: async ({ serverUrl }, provideOrganisation) => {
    await provideOrganisation(await TestOrganisation.create(serverUrl));
  },

  openPhone: async ({ browser, serverUrl }, provideOpener) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await provideOpener(async (member, initialPath = "/", options = {}) => {
      const localStorage = member
        ? [{ name: "session", value: JSON.stringify(member.session) }]
        : [];
      const context = await browser.newContext({
        baseURL: serverUrl,
        permissions: ["camera"],
        storageState: { cookies: [], origins: [{ origin: serverUrl, localStorage }] },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => uncaughtErrors.push(error));
      await page.goto(initialPath);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
