import { buildContent, buildStep } from "@dev/testing/builders";
import { setServerTime } from "@dev/testing/devRoutes";
import { pushCompletedRun } from "@dev/testing/runs";
import type { TestOrganisation } from "@dev/testing/testOrganisation";

import { createCorrection } from "@/api";
import { createId } from "@/utils/ids";

import { exportFile, exportPdf } from "./support/exports";
import { expect, test } from "./support/fixtures";

const TAG = { tag: "@import-export" };
const seals = buildStep({ prompt: "Door seals are intact" });
const failingAnswers = [{ step: seals, value: "fail", note: "Seal torn" }];

/** Completes a failing run at Site A and at North Depot. */
async function createRunsAtTwoSites(organisation: TestOrganisation) {
  const version = await organisation.publishTemplate(buildContent([seals]));
  const sites = [organisation.site, await organisation.createSite("North Depot")];
  for (const { id } of sites) {
    await pushCompletedRun(
      organisation.admin,
      { siteId: id, templateVersionId: version.id },
      failingAnswers
    );
  }
  return sites;
}

test(
  "the compliance log lists late and missed checks, issues and corrections",
  TAG,
  async ({ organisation, openPhone, serverUrl }) => {
    const worker = await organisation.createMember("worker");
    const assignment = await organisation.assignChecklist(buildContent([seals]), worker, {
      recurrence: "daily",
      dueTimes: ["09:00"],
      windowAfterMinutes: 60,
    });
    await setServerTime(serverUrl, new Date("2027-01-11T09:20:00Z"));
    await pushCompletedRun(worker, assignment, failingAnswers);
    await createCorrection({
      client: organisation.admin.client,
      path: { id: assignment.id },
      body: { id: createId(), stepId: seals.id, value: "pass", na: false, reason: "Wrong door" },
    });
    await setServerTime(serverUrl, new Date("2027-01-12T12:00:00Z"));
    const page = await openPhone(
      organisation.admin,
      `/oversight/export?from=2027-01-01&to=2027-01-31&templateId=${assignment.templateId}`
    );

    const pdf = await exportPdf(page);

    expect(pdf.name).toBe("compliance-log-site-a-2027-01-01-to-2027-01-31.pdf");
    expect(pdf.text).toContain("Mon 11 Jan 09:00 Chiller checks v1 Alex Morgan 09:20 Late 0.0");
    expect(pdf.text).toContain("Tue 12 Jan 09:00 Chiller checks v1 Assigned to Alex Morgan Missed");
    expect(pdf.text).toMatch(/Issues \(1\).*Seal torn.*Corrections \(1\).*Fail Pass Wrong door/);
  }
);

for (const [format, expectedText] of [
  ["Checklists (CSV)", "Completed by"],
  ["Answers (CSV)", "Answered by"],
  ["Issues (CSV)", "Reported by"],
] as const) {
  test(`${format} holds only the chosen site`, TAG, async ({ organisation, openPhone }) => {
    await createRunsAtTwoSites(organisation);
    const page = await openPhone(organisation.admin, "/oversight/export");
    await page.getByRole("button", { name: "Sites" }).click();
    await page.getByRole("checkbox", { name: "North Depot" }).click();
    await page.getByRole("button", { name: "Done" }).click();
    await page.getByRole("radio", { name: format }).click();

    const file = await exportFile(page);

    expect(file.name).toMatch(/-north-depot-2026-12-13-to-2027-01-11\.csv$/);
    expect(file.bytes.toString().trim().split("\r\n")).toEqual([
      expect.stringContaining(expectedText),
      expect.stringMatching(/^North Depot,/),
    ]);
  });
}

test(
  "the evidence ZIP holds the audit log of each site in the link",
  TAG,
  async ({ organisation, openPhone }) => {
    const siteIds = (await createRunsAtTwoSites(organisation)).map(({ id }) => id);
    const page = await openPhone(
      await organisation.createMember("executive"),
      `/oversight/export?sites=${siteIds.join(",")}`
    );
    await page.getByRole("radio", { name: "Evidence pack" }).click();

    const file = await exportFile(page);

    expect(file.name).toMatch(/\.zip$/);
    for (const id of siteIds) expect(file.bytes.includes(`sites/${id}/audit-log.jsonl`)).toBe(true);
  }
);

test("Cancel stops a download", TAG, async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, "/oversight/export");
  await page.route("**/exports/evidence?*", () => undefined);
  await page.getByRole("radio", { name: "Evidence pack" }).click();
  const [request] = await Promise.all([
    page.waitForRequest("**/exports/evidence?*"),
    page.getByRole("button", { name: "Export", exact: true }).click(),
  ]);

  await page.getByRole("button", { name: "Cancel" }).click();

  await expect.poll(() => request.failure()?.errorText).toBe("net::ERR_ABORTED");
  await expect(page.getByRole("button", { name: "Export", exact: true })).toBeEnabled();
  await expect(page.getByRole("alert")).toBeHidden();
});

test("a failed download says what to do", TAG, async ({ organisation, openPhone }) => {
  const page = await openPhone(organisation.admin, "/oversight/export");
  await page.route("**/exports/evidence?*", (route) => route.abort());
  await page.getByRole("radio", { name: "Evidence pack" }).click();

  await page.getByRole("button", { name: "Export", exact: true }).click();

  await expect(page.getByRole("alert")).toContainText("Couldn't export. Check your connection");
});
