import { createShowcase } from "@dev/showcase/showcase";
import { expect, type Page } from "@playwright/test";

import { closeSheets, openSheet, waitUntilLoaded } from "../screenTour";
import { IMPORT_SCENARIOS } from "./imports";
import { INTERRUPTION_SCENARIOS } from "./interruptions";
import { MANAGEMENT_SCENARIOS } from "./management";
import { RUN_SCENARIOS } from "./runs";
import type { Scenario, ScenarioContext } from "./scenario";
import { SESSION_SCENARIOS } from "./session";
import { TEMPLATE_SCENARIOS } from "./templates";
import { TRANSFER_SCENARIOS } from "./transfers";

/** The states that `SCREEN_GROUPS` cannot reach by a path and buttons alone. */
export const SCENARIO_GROUPS = {
  session: SESSION_SCENARIOS,
  run: RUN_SCENARIOS,
  interruption: INTERRUPTION_SCENARIOS,
  template: TEMPLATE_SCENARIOS,
  transfer: TRANSFER_SCENARIOS,
  import: IMPORT_SCENARIOS,
  management: MANAGEMENT_SCENARIOS,
};

interface ScenarioTourOptions extends Pick<ScenarioContext, "organisation" | "openPhone"> {
  scenarios: Scenario[];
  visit: (page: Page, name: string) => Promise<void>;
}

export async function tourScenarios(options: ScenarioTourOptions): Promise<void> {
  const { scenarios, organisation, openPhone, visit } = options;
  const context: ScenarioContext = {
    organisation,
    openPhone: (member, path, phoneOptions) =>
      openPhone(member, path, { reducedMotion: "reduce", ...phoneOptions }),
    showcase: await createShowcase(organisation),
    visitState: async (page, name, expectedText) => {
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      await expect(page.getByRole("progressbar")).toHaveCount(0);
      await visit(page, name);
    },
    visitSheet: async (page, name, ...buttonNames) => {
      await openSheet(page, ...buttonNames);
      await waitUntilLoaded(page);
      await visit(page, name);
      await closeSheets(page);
    },
  };
  for (const scenario of scenarios) await scenario(context);
}
