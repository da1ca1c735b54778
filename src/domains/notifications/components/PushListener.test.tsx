import { createFakePush } from "@dev/fakes/fakePush";
import { buildContent, buildStep } from "@dev/testing/builders";
import { renderApp } from "@dev/testing/renderApp";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { setUpTestServer } from "@dev/testing/testServer";
import { createTestServices } from "@dev/testing/testServices";
import { act, waitFor } from "@testing-library/react-native";

const server = setUpTestServer();

async function openAppWithoutPushToken() {
  const organisation = await TestOrganisation.create(server.url);
  const worker = await organisation.createMember("worker");
  const assignment = await organisation.assignChecklist(buildContent([buildStep()]), worker);
  const push = createFakePush();
  push.register = () => Promise.reject(new Error("device has no push token"));
  const services = createTestServices(server.url, { push });
  const sessionManager = await renderApp(services, "/more", worker.session);
  await waitFor(() => expect(push.reminders).not.toHaveLength(0));
  return { push, assignment, sessionManager };
}

test("a phone that cannot get pushes schedules its own due reminder", async () => {
  const { push, assignment } = await openAppWithoutPushToken();

  expect(push.reminders).toMatchObject([{ data: { targetId: assignment.id } }]);
});

test("signing out clears the reminders", async () => {
  const { push, sessionManager } = await openAppWithoutPushToken();

  await act(() => sessionManager.endSession());

  expect(push.reminders).toEqual([]);
});
