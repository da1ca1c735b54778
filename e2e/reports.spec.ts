import { buildContent, buildStep } from "@dev/testing/builders";
import { pushCompletedRun, pushStartedRun } from "@dev/testing/runs";
import type { TestOrganisation } from "@dev/testing/testOrganisation";

import { exportPdf } from "./support/exports";
import { expect, test } from "./support/fixtures";
import { drawSignature, takePhotos } from "./support/photos";
import { RunPage } from "./support/runPage";

const seals = buildStep({ prompt: "Door seals are intact" });
const freezer = buildStep({ prompt: "Freezer temperature", type: "number", max: -18, unit: "°C" });
const content = buildContent([seals, freezer]);

async function createCompletedRun(organisation: TestOrganisation) {
  const worker = await organisation.createMember("worker");
  const assignment = await organisation.assignChecklist(content, worker);
  const { summary } = await pushCompletedRun(worker, assignment, [
    { step: seals, value: "pass" },
    { step: freezer, value: "19.5", note: "Display is hard to read" },
  ]);
  return { worker, summary, path: `/runs/${summary.id}/report` };
}

test(
  "Export opens a PDF in the share sheet",
  { tag: "@acceptance-11" },
  async ({ organisation, openPhone }) => {
    const { worker, summary, path } = await createCompletedRun(organisation);
    const page = await openPhone(worker, path);

    const pdf = await exportPdf(page);

    expect(pdf.name).toMatch(/^chiller-checks-site-a-2027-01-11-080\d\.pdf$/);
    expect(pdf.bytes.subarray(0, 5).toString()).toBe("%PDF-");
    expect(pdf.text).toContain("19.5 °C, above the −18 °C limit");
    expect(pdf.text).toContain(summary.digest);
  }
);

test(
  "a run completed offline exports with its photo and signature",
  { tag: "@acceptance-11" },
  async ({ organisation, openPhone }) => {
    const worker = await organisation.createMember("worker");
    await organisation.assignChecklist(
      buildContent([seals, buildStep({ prompt: "Sign off", type: "signature" })]),
      worker
    );
    const page = await openPhone(worker);
    const run = new RunPage(page);
    await run.openFromHome("Chiller checks");
    await page.context().setOffline(true);
    await run.failStep("Seal torn");
    await takePhotos(page);
    await run.pressButton("Next");
    await run.pressButton("Add signature");
    await drawSignature(page);
    await run.submitRun();

    const pdf = await exportPdf(page);

    expect(pdf.imageCount).toBe(2);
    expect(pdf.text).toContain("Pending sync");
  }
);

test(
  "a synced report shows its digest and is verified",
  { tag: "@import-export" },
  async ({ organisation, openPhone }) => {
    const { summary, path } = await createCompletedRun(organisation);

    const page = await openPhone(await organisation.createMember("executive"), path);

    await expect(page.getByText("Record verified")).toBeVisible();
    await expect(page.getByText(String(summary.digest))).toBeVisible();
  }
);

test(
  "a report that differs from the audit log says so",
  { tag: "@import-export" },
  async ({ organisation, openPhone }) => {
    const { worker, summary, path } = await createCompletedRun(organisation);
    const page = await openPhone(worker);
    const json = {
      verified: false,
      digest: summary.digest,
      pendingPhotoCount: 0,
      checkedAt: summary.completedAt,
    };
    await page.route("**/verification", (route) => route.fulfill({ json }));

    await page.goto(path);

    await expect(page.getByText("This record doesn't match the audit log.")).toBeVisible();
    await expect(page.getByText("Record verified")).toBeHidden();
  }
);

test("a manager's correction appears beside the original", async ({ organisation, openPhone }) => {
  const { path } = await createCompletedRun(organisation);
  const page = await openPhone(await organisation.createMember("manager"), path);

  await page.getByRole("button", { name: "Correct Freezer temperature" }).click();
  await page.getByRole("button", { name: "Change sign" }).click();
  await page.getByLabel("Reason").fill("The minus sign was missed");
  await page.getByRole("button", { name: "Save correction" }).click();

  for (const name of [
    "Original answer: 19.5 °C",
    "Corrected answer: −19.5 °C",
    "Original score: 50.0",
    "Corrected score: 100.0",
  ]) {
    await expect(page.getByRole("group", { name })).toBeVisible();
  }
  await expect(page.getByText("The minus sign was missed")).toBeVisible();
});

test("a run under way shows its progress and offers no action", async ({
  organisation,
  openPhone,
}) => {
  const worker = await organisation.createMember("worker");
  const assignment = await organisation.assignChecklist(content, worker);
  await pushStartedRun(worker, assignment, [{ step: seals, value: "pass" }]);

  const page = await openPhone(organisation.admin, `/runs/${assignment.id}/report`);

  await expect(page.getByRole("group", { name: "1 of 2 answered" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^(Export|Correct)/ })).toHaveCount(0);
});
