import { createEmail } from "@dev/testing/testOrganisation";

import { createOrganisation, sendInvite, signInByCode } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { RunPage } from "./support/runPage";
import { ScheduleFormPage } from "./support/schedules";
import { publishDraft, type TemplateInput, typeTemplate } from "./support/templateEditor";

const PASS_FAIL_PROMPTS = {
  Outside: [
    "Doors and shutters show no sign of forced entry",
    "The entrance is free of ice and litter",
    "Signs and outside lights work",
    "Trolleys are in their bay",
    "The alarm is unset and shows no fault",
  ],
  "Shop floor": [
    "Fire exits are unlocked and clear",
    "Extinguishers are in place",
    "Aisles are free of cages and boxes",
    "Floors are clean and dry",
    "All lights are on",
    "Out-of-date stock has been removed",
    "Shelf labels match today's prices",
    "Allergen notices are on display",
    "Hand basins have soap and towels",
    "The first aid kit is complete",
    "Tills are on and have paper",
    "Card readers connect",
  ],
};

const STORE_OPENING: TemplateInput = {
  name: "Store opening",
  sections: [
    ...Object.entries(PASS_FAIL_PROMPTS).map(([title, prompts]) => ({
      title,
      steps: prompts.map((prompt) => ({ prompt })),
    })),
    {
      title: "Back room",
      steps: [
        { prompt: "Is the safe locked?", type: "Yes / no" },
        { prompt: "Freezer temperature", type: "Number", max: "-18", unit: "°C", weight: 2 },
        { prompt: "Notes for the duty manager", type: "Text" },
      ],
    },
  ],
};

test("a new organisation gets from sign-up to a scored report", async ({ openPhone }) => {
  test.slow();
  const workerEmail = createEmail();
  const admin = await openPhone();
  await signInByCode(admin, createEmail());
  await createOrganisation(admin, "Fernhill Foods", "Chris Okafor");

  await admin.getByRole("button", { name: "Add a site" }).click();
  await admin.getByLabel("Name").fill("Harbour Street");
  await admin.getByLabel("Code").fill("0001");
  await admin.getByRole("button", { name: "Save site" }).click();
  await admin.getByRole("button", { name: "Invite your team" }).click();
  await sendInvite(admin, { email: workerEmail, name: "Alex Morgan" });
  const run = new RunPage(await openPhone());
  await signInByCode(run.page, workerEmail);
  await run.pressButton("Join Fernhill Foods");
  await expect(run.getText("No assignments yet")).toBeVisible();

  await admin.getByRole("button", { name: "Create a checklist" }).click();
  await admin.getByRole("button", { name: "Start from blank" }).click();
  await typeTemplate(admin, STORE_OPENING);
  await publishDraft(admin);
  await admin.getByRole("button", { name: "Schedule", exact: true }).click();
  const scheduleForm = new ScheduleFormPage(admin);
  await scheduleForm.fillFields({
    checklist: "Store opening",
    sites: ["Harbour Street"],
    assignees: ["Alex Morgan"],
    recurrence: "Daily",
    dueTime: "09:00",
  });
  await scheduleForm.saveSchedule();

  await run.page.reload();
  await run.openFromHome("Store opening");
  await run.chooseAnswers(
    ...Object.values(PASS_FAIL_PROMPTS)
      .flat()
      .map(() => "Pass"),
    "Yes"
  );
  await run.getField("Reading").fill("-15,5");
  await run.getField("Note").fill("The door was left ajar");
  await run.pressButton("Next");
  await run.getField("Answer").fill("Engineer called");
  await run.submitRun();

  await expect(run.page.getByRole("group", { name: "Score: 90.0" })).toBeVisible();
  await expect(run.getText("Synced")).toBeVisible();
});
