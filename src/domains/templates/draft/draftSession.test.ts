import { createBlobFiles } from "@dev/fakes/blobFiles";
import { createMemoryStorage } from "@dev/fakes/memoryStorage";
import { buildContent, buildStep } from "@dev/testing/builders";
import { createDraftTemplate, fetchNewestContent } from "@dev/testing/templates";
import { type TestMember, TestOrganisation } from "@dev/testing/testOrganisation";
import { setUpTestServer } from "@dev/testing/testServer";
import { AxiosError } from "axios";

import { createConnection, getTemplate, listTemplates } from "@/api";
import { openWorkspace, type Workspace } from "@/sync/workspace";

import { createBlankContent, type DraftContent } from "./content";
import type { DraftSession } from "./draftSession";
import { createLocalDraft, openDraftSession, sendStoredDrafts } from "./sessionRegistry";
import { listStoredDrafts } from "./storedDrafts";

const server = setUpTestServer();
let admin: TestMember;
let templateId: string;

beforeEach(async () => {
  ({ admin } = await TestOrganisation.create(server.url));
  templateId = await createDraftTemplate(admin, buildContent([buildStep()]));
});

/** Passing the files of an earlier workspace restarts that phone. */
function startPhone(files = createBlobFiles(new Map())) {
  const connection = createConnection({ baseUrl: server.url, session: admin.session });
  return openWorkspace({
    profile: admin.profile,
    connection,
    storage: createMemoryStorage(),
    files,
  });
}

function openSession(workspace: Workspace, id = templateId) {
  return openDraftSession(
    workspace,
    id,
    async () => (await getTemplate({ client: admin.client, path: { id } })).data
  );
}

function saveChanges(session: DraftSession, changes: Partial<DraftContent>) {
  session.updateContent((content) => ({ ...content, ...changes }));
  return session.saveToServer();
}

/** Makes each request fail before it is sent, or after the server has handled it. */
function dropTraffic({ connection }: Workspace, direction: "request" | "response") {
  connection.client.instance.interceptors[direction].use(() =>
    Promise.reject<never>(new AxiosError("Network Error"))
  );
}

test("a draft that the server holds is not kept on the phone", async () => {
  const phone = await startPhone();

  await saveChanges(await openSession(phone), { name: "Yard walk" });

  expect(await listStoredDrafts(phone)).toEqual([]);
});

test("an edit made offline is sent after a restart", async () => {
  const phone = await startPhone();
  dropTraffic(phone, "request");
  await saveChanges(await openSession(phone), { name: "Yard walk" });

  await sendStoredDrafts(await startPhone(phone.files));

  expect((await fetchNewestContent(admin, templateId)).name).toBe("Yard walk");
});

test("a lost response does not make the next edit a conflict", async () => {
  const phone = await startPhone();
  dropTraffic(phone, "response");
  await saveChanges(await openSession(phone), { name: "Yard" });

  await saveChanges(await openSession(await startPhone(phone.files)), { name: "Yard walk" });

  expect((await fetchNewestContent(admin, templateId)).name).toBe("Yard walk");
});

test("a number that is not valid yet survives a restart as typed", async () => {
  const phone = await startPhone();
  await saveChanges(await openSession(phone), { passMarkText: "1,000" });

  const session = await openSession(await startPhone(phone.files));

  expect(session.getContent().passMarkText).toBe("1,000");
});

test("a new template that stays blank is not created", async () => {
  const phone = await startPhone();
  const session = await openSession(phone, await createLocalDraft(phone, createBlankContent()));

  await session.saveToServer();

  expect((await listTemplates({ client: admin.client })).data.items).toMatchObject([
    { id: templateId },
  ]);
});

test("a conflict can be merged after a restart", async () => {
  const phone = await startPhone();
  const staleSession = await openSession(phone);
  await saveChanges(await openSession(await startPhone()), { category: "safety" });
  await saveChanges(staleSession, { name: "Yard walk" });
  const session = await openSession(await startPhone(phone.files));

  await session.mergeServerDraft(
    (await getTemplate({ client: admin.client, path: { id: templateId } })).data
  );
  await session.saveToServer();

  expect(await fetchNewestContent(admin, templateId)).toMatchObject({
    name: "Yard walk",
    category: "safety",
  });
});

test("publishing another editor's unseen changes is a conflict", async () => {
  const session = await openSession(await startPhone());
  await saveChanges(await openSession(await startPhone()), { name: "Yard walk" });

  await expect(session.publishDraft()).rejects.toThrow("409");

  expect(session.store.getState().conflict?.summary).toMatchObject({
    name: "Yard walk",
    status: "draft",
  });
});

test("a failed write to the phone is reported", async () => {
  const phone = await startPhone({
    ...createBlobFiles(new Map()),
    writeText: () => Promise.reject(new Error("disk is full")),
  });
  dropTraffic(phone, "request");
  const session = await openSession(phone);

  await saveChanges(session, { name: "Yard walk" });

  expect(session.store.getState().hasStorageError).toBe(true);
});
