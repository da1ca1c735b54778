import { reportIssue } from "@dev/testing/issues";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { TestPhone } from "@dev/testing/testPhone";
import { setUpTestServer } from "@dev/testing/testServer";

import { listUnreadNotificationIds, saveNotificationReads } from "./notificationReads";

const server = setUpTestServer();

function listUnreadIds(phone: TestPhone) {
  return listUnreadNotificationIds(phone.workspace.store.getState());
}

/** Returns a phone on which the first of two notifications has been read since the last sync. */
async function createScenario() {
  const organisation = await TestOrganisation.create(server.url);
  const worker = await organisation.createMember("worker");
  await reportIssue(worker, organisation.site.id);
  await reportIssue(worker, organisation.site.id);
  const phone = await TestPhone.start(server.url, organisation.admin);
  const [readId = "", unreadId] = listUnreadIds(phone);
  await saveNotificationReads(phone.workspace, [readId]);
  return { phone, unreadId };
}

test("a notification read offline stays read after a restart", async () => {
  const { phone, unreadId } = await createScenario();

  await phone.restartApp();

  expect(listUnreadIds(phone)).toEqual([unreadId]);
});

test("a read reaches the member's other phone", async () => {
  const { phone, unreadId } = await createScenario();

  await phone.runCycle();

  expect(listUnreadIds(await TestPhone.start(server.url, phone.member))).toEqual([unreadId]);
});
