import { buildContent, buildStep } from "@dev/testing/builders";

import { confirmSheet } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { RunPage } from "./support/runPage";

test("an unfinished run is discarded only once it has synced", async ({
  organisation,
  openPhone,
}) => {
  await organisation.publishTemplate(buildContent([buildStep(), buildStep()]));
  const run = new RunPage(await openPhone(await organisation.createMember("worker")));
  await run.goOffline();
  await run.pressButton("Start checklist");
  await run.page.getByRole("button", { name: "Chiller checks" }).click();
  await run.chooseAnswers("Pass");
  await run.waitForStep(2);
  await run.pressButton("Close checklist");

  await run.pressButton("Discard");
  await expect(run.getText("Sync before discarding")).toBeVisible();
  await run.goOnline();
  await confirmSheet(run.page, "Discard");

  await expect(run.getText("No assignments yet")).toBeVisible();
});
