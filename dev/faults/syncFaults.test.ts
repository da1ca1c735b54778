import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { setServerTime } from "@dev/testing/devRoutes";
import { fetchRun } from "@dev/testing/runs";
import { setUpTestServer, TEST_START_TIME } from "@dev/testing/testServer";

import { downloadEvidence, getMedia, listIssues, listRunChanges } from "@/api";
import { getLocalDate } from "@/utils/dates";

import { generateOperations } from "./operations";
import { Simulation } from "./simulation";

const SERVER_BINARY = path.resolve(__dirname, "../../dist/server/roundmark");
const DAY_MS = 24 * 60 * 60_000;
const firstSeed = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from(
  { length: Number(process.env.SEED_COUNT ?? 5) },
  (_, index) => firstSeed + index
);
const server = setUpTestServer();

test.each(seeds)("nothing is lost or doubled under the faults of seed %i", async (seed) => {
  // A day of its own keeps each seed within the sign-in rate limits.
  const startTime = new Date(TEST_START_TIME.getTime() + seed * DAY_MS);
  await setServerTime(server.url, startTime);
  const simulation = await Simulation.create(server.url);

  for (const operation of generateOperations(seed)) await simulation.applyOperation(operation);
  await simulation.syncAllPhones();

  for (const phone of simulation.runIdsByPhone.keys()) expect(phone.listQueue()).toEqual([]);
  for (const runId of simulation.startedRunIds) {
    await expectEditsInRecord(simulation, runId);
    await expectPhonesToAgree(simulation, runId);
  }
  await expectPhotosStored(simulation);
  await expectIssuesStoredOnce(simulation);
  await expectChainToVerify(simulation, getLocalDate(startTime.getTime(), "UTC"));
});

async function expectEditsInRecord(
  { organisation, lastEdits, submittedRunIds, runIdsByPhone }: Simulation,
  runId: string
) {
  const { client } = organisation.admin;
  const { items: entries } = (
    await listRunChanges({ client, path: { id: runId }, query: { limit: 200 } })
  ).data;
  const loggedNotes = entries.flatMap(
    ({ changes }) => changes.find(({ field }) => field === "note")?.to ?? []
  );
  const { answers } = await fetchRun(organisation.admin, runId);
  const isShared = [...runIdsByPhone.values()].every((runIds) => runIds.includes(runId));
  const expectedNotes = [...lastEdits.values()]
    .filter((edit) => edit.runId === runId)
    .map(({ note }) => note);

  // On a shared run an edit may lose to a colleague's, and is then kept in the log.
  expect(isShared ? loggedNotes : answers.map(({ note }) => note)).toEqual(
    expect.arrayContaining(expectedNotes)
  );
  expect(loggedNotes).toEqual([...new Set(loggedNotes)]);
  expect(entries.filter(({ kind }) => kind === "run_completed")).toHaveLength(
    submittedRunIds.has(runId) ? 1 : 0
  );
}

async function expectPhonesToAgree({ organisation, runIdsByPhone }: Simulation, runId: string) {
  const run = await fetchRun(organisation.admin, runId);
  for (const [phone, runIds] of runIdsByPhone) {
    if (!runIds.includes(runId)) continue;
    const view = await phone.openRun(runId);
    expect(new Set(Object.values(view.answers))).toEqual(new Set(run.answers));
    expect(new Set(view.photos.map(({ id }) => id))).toEqual(
      new Set(run.photos.map(({ id }) => id))
    );
    expect(view.isCompleted).toBe(run.summary.completedAt !== undefined);
  }
}

async function expectPhotosStored({ organisation, photos }: Simulation) {
  for (const { id, sha256 } of photos) {
    const { data } = await getMedia({
      client: organisation.admin.client,
      path: { id },
      responseType: "arraybuffer",
    });
    expect(
      createHash("sha256")
        .update(data as unknown as Buffer)
        .digest("hex")
    ).toBe(sha256);
  }
}

async function expectIssuesStoredOnce({ organisation, issueIds }: Simulation) {
  const { items } = (await listIssues({ client: organisation.admin.client, query: { limit: 200 } }))
    .data;
  const reportedIds = items.filter(({ issue }) => !issue.source).map(({ issue }) => issue.id);
  expect(reportedIds.sort()).toEqual(issueIds.toSorted());
}

async function expectChainToVerify({ organisation }: Simulation, date: string) {
  const { client } = organisation.admin;
  const { data } = await downloadEvidence({
    client,
    query: { from: date, to: date },
    responseType: "arraybuffer",
  });
  const directory = mkdtempSync(path.join(tmpdir(), "roundmark-evidence-"));
  try {
    writeFileSync(path.join(directory, "evidence.zip"), data as unknown as Buffer);
    const output = execFileSync(SERVER_BINARY, ["verify-log", "evidence.zip"], {
      cwd: directory,
      encoding: "utf8",
    });
    expect(output).toContain("Verified.");
  } finally {
    rmSync(directory, { recursive: true });
  }
}
