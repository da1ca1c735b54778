import type { Page } from "@playwright/test";

import { pickFiles } from "../filePicker";
import { pressButtons } from "../screenTour";
import type { Scenario, ScenarioContext } from "./scenario";

const PROCEDURE_ROWS = [
  "Area,Check,Type,Weight",
  "Yard,Gate is locked,Pass/fail,2",
  "Yard,Any spills by the bins?,Yes/no,heavy",
  "Cold store,Freezer 1 temperature,Number,5",
];
const SITE_ROWS = [
  "Store No.,Store Name,Time zone",
  "0001,Harbour Street East,Europe/London",
  "0007,Mill Lane,Europe/London",
  "0008,Quayside,",
];
const MEMBER_ROWS = [
  "Email,Name,Role,Sites",
  "zoe@example.com,Zoë Hart,Worker,0001",
  "omar@example.com,Omar Aziz,Manager,0001",
];

export const IMPORT_SCENARIOS: Scenario[] = [
  visitProcedureImport,
  visitSiteImport,
  visitMemberImport,
];

async function visitProcedureImport(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const page = await openPhone(organisation.admin, "/manager/templates/import");
  await chooseFile(page, "Yard checks.xlsx", ["PK\x03\x04 truncated"]);
  await visitState(page, "import-procedure.damaged", "This file is damaged");
  await chooseFile(page, "Yard checks.csv", PROCEDURE_ROWS);
  await visitState(page, "import-procedure.steps", "Gate is locked");
  await page.getByRole("radio", { name: "Skipped" }).click();
  await visitState(page, "import-procedure.skipped", "heavy");
  await page.getByRole("radio", { name: "Columns" }).click();
  await visitState(page, "import-procedure.columns", "Row with the column names");
}

async function visitSiteImport(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState, visitSheet } = context;
  const page = await openPhone(organisation.admin, "/admin/sites");
  await pressButtons(page, "Import");
  await chooseFile(page, "Stores.csv", SITE_ROWS);
  await visitState(page, "import-sites.errors", "Row 4");
  await page.getByRole("radio", { name: "Changes" }).click();
  await visitState(page, "import-sites.changes", "Mill Lane");
  await visitSheet(page, "import-sites.discard", "Go back");
  await pressButtons(page, "Import 2 sites");
  await visitState(page, "import-sites.result", "2 sites imported");
}

async function visitMemberImport(context: ScenarioContext): Promise<void> {
  const { organisation, openPhone, visitState } = context;
  const page = await openPhone(organisation.admin, "/admin/members/import");
  await chooseFile(page, "Team.csv", MEMBER_ROWS);
  await visitState(page, "import-members.changes", "Zoë Hart");
  await pressButtons(page, "Import 2 members");
  await visitState(page, "import-members.result", "2 members imported");
}

function chooseFile(page: Page, name: string, lines: string[]): Promise<void> {
  const file = {
    name,
    mimeType: "application/octet-stream",
    buffer: Buffer.from(lines.join("\n")),
  };
  return pickFiles(page.getByRole("button", { name: "Choose a file" }), file);
}
