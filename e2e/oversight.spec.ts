import { buildContent, buildStep } from "@dev/testing/builders";
import { setServerTime } from "@dev/testing/devRoutes";
import { pushCompletedRun } from "@dev/testing/runs";
import type { TestOrganisation } from "@dev/testing/testOrganisation";
import { TestPhone } from "@dev/testing/testPhone";

import { expect, test } from "./support/fixtures";

/** One audit completed with a failure, and one check that is overdue. */
async function arrangeResults(organisation: TestOrganisation) {
  const worker = await organisation.createMember("worker");
  const steps = [buildStep({ prompt: "Fire exits are clear" }), buildStep({ weight: 3 })] as const;
  const audit = await organisation.assignChecklist(
    buildContent([...steps], { name: "Fire walk", category: "safety" }),
    worker
  );
  await pushCompletedRun(worker, audit, [
    { step: steps[0], value: "fail", note: "Pallets by the café door" },
    { step: steps[1], value: "pass" },
  ]);
  await organisation.assignChecklist(buildContent([buildStep()]), worker, { dueTimes: ["07:00"] });
  return worker;
}

test("each dashboard figure drills down to its records", async ({ organisation, openPhone }) => {
  await arrangeResults(organisation);
  const page = await openPhone(await organisation.createMember("executive"));
  const drillDowns = [
    {
      figure: /Completion 50.0% 1 of 2 due/,
      expectedRows: [/Fire walk/, /Chiller checks.*Overdue/s],
    },
    { figure: /On time 100.0% 1 of 1 done/, expectedRows: [/Fire walk/] },
    { figure: /Average audit score 75.0/, expectedRows: [/Fire walk.*75.0/s] },
    { figure: "0–2 days: 1", expectedRows: [/Fire exits are clear/] },
    { figure: "Fire exits are clear: 1 failure", expectedRows: [/Pallets by the café door/] },
    { figure: "Site A: 1 overdue", expectedRows: [/Chiller checks/] },
  ];

  for (const { figure, expectedRows } of drillDowns) {
    await page.getByRole("button", { name: figure }).click();
    await expect(page.getByRole("button", { name: "Site A ·" })).toHaveText(expectedRows);
    await page.getByRole("button", { name: "Go back" }).click();
  }
});

test("a History search finds a run by its note and opens the report", async ({
  organisation,
  openPhone,
}) => {
  const page = await openPhone(await arrangeResults(organisation), "/history");
  await page.getByRole("searchbox").fill("freezer");
  await expect(page.getByText("No matching records")).toBeVisible();

  await page.getByRole("searchbox").fill("CAFE pall");
  await page.getByRole("button", { name: "Fire walk" }).click();

  await expect(page.getByRole("heading", { name: "Report", exact: true })).toBeVisible();
});

test("a worker opens work that was never done from History", async ({
  organisation,
  openPhone,
}) => {
  const page = await openPhone(await arrangeResults(organisation), "/history");

  await page.getByRole("radio", { name: "Not done" }).click();
  await page.getByRole("button", { name: "Chiller checks" }).click();

  await expect(page.getByText("Chris Okafor issued the assignment")).toBeVisible();
});

test("History searches the records on the phone when offline, and says so", async ({
  organisation,
  openPhone,
}) => {
  const page = await openPhone(await arrangeResults(organisation), "/history");
  await expect(page.getByRole("button", { name: "Site A ·" })).toHaveCount(2);
  await page.context().setOffline(true);

  await page.getByRole("searchbox").fill("pallets");

  await expect(page.getByText("only the records saved on this phone")).toBeVisible();
  await expect(page.getByRole("button", { name: "Site A ·" })).toHaveText([/Fire exits are clear/]);
});

test("the change log shows when offline work was done and when it arrived", async ({
  organisation,
  openPhone,
  serverUrl,
}) => {
  const worker = await organisation.createMember("worker");
  const step = buildStep();
  const { id } = await organisation.assignChecklist(buildContent([step]), worker, {
    dueTimes: ["09:00"],
  });
  await setServerTime(serverUrl, new Date("2027-01-11T08:50:00Z"));
  const phone = await TestPhone.start(serverUrl, worker);
  await phone.saveAnswer(id, step.id, { value: "pass" });
  await phone.submitRun(id);
  await setServerTime(serverUrl, new Date("2027-01-11T11:00:00Z"));
  phone.device.clockSkewMs = 130 * 60_000;
  await phone.runCycle();

  const page = await openPhone(organisation.admin, `/runs/${id}/changes`);

  await expect(page.getByText("Alex Morgan submitted the checklist").locator("..")).toContainText(
    "11 Jan 2027, 08:50 · received 11 Jan 2027, 11:00"
  );
});
