import { reportIssue } from "@dev/testing/issues";
import { TestOrganisation } from "@dev/testing/testOrganisation";
import { TestPhone } from "@dev/testing/testPhone";
import { setUpTestServer } from "@dev/testing/testServer";
import { QueryClient } from "@tanstack/react-query";

import { listIssues } from "@/api";
import { listActions } from "@/sync";

import { saveStatusChange } from "./issueActions";
import { overlayDetail } from "./overlay";
import { buildDetailQueryOptions, ISSUE_LISTS_KEY, subscribeToSyncedActions } from "./queryCache";

const server = setUpTestServer();

/** Caches an open issue on a phone on which no later request for it ever returns. */
async function createScenario() {
  const { admin, site } = await TestOrganisation.create(server.url);
  const issueId = await reportIssue(admin, site.id);
  const phone = await TestPhone.start(server.url, admin);
  const { store, connection } = phone.workspace;
  const queryClient = new QueryClient();
  const options = buildDetailQueryOptions(connection.client, issueId);
  await queryClient.fetchQuery(options);
  const { data: page } = await listIssues({ client: admin.client });
  queryClient.setQueryData(ISSUE_LISTS_KEY, { pages: [page], pageParams: [undefined] });
  phone.interceptRequests((path) => path.startsWith("/issues") && new Promise(() => undefined));
  subscribeToSyncedActions(phone.workspace, queryClient);

  function getDisplayedDetail() {
    const state = store.getState();
    return overlayDetail(
      issueId,
      queryClient.getQueryData(options.queryKey),
      state.workingSet,
      listActions(state)
    );
  }

  return { phone, issueId, queryClient, getDisplayedDetail };
}

async function syncUntilPruned(phone: TestPhone) {
  await phone.runCycle();
  await phone.runCycle();
  expect(phone.workspace.store.getState().actions).toEqual({});
}

test("a resolution with a photo is displayed unchanged at every stage of its sync", async () => {
  const { phone, issueId, getDisplayedDetail } = await createScenario();
  const comment = { text: "Chain cut", photos: [await phone.takePhoto()] };
  await saveStatusChange(phone.workspace, issueId, "resolved", comment);
  const expected = getDisplayedDetail();
  const displayedDetails: unknown[] = [];
  phone.workspace.store.subscribe(() => displayedDetails.push(getDisplayedDetail()));

  await syncUntilPruned(phone);

  expect(expected).toMatchObject({ issue: { status: "resolved" }, comments: [comment] });
  expect(displayedDetails).toEqual(displayedDetails.map(() => expected));
});

test("a cached list keeps a status change after it is pruned", async () => {
  const { phone, issueId, queryClient } = await createScenario();
  await saveStatusChange(phone.workspace, issueId, "in_progress");

  await syncUntilPruned(phone);

  expect(queryClient.getQueryData(ISSUE_LISTS_KEY)).toMatchObject({
    pages: [{ items: [{ issue: { status: "in_progress" } }] }],
  });
});
