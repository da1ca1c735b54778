import type { Showcase } from "@dev/showcase/showcase";
import type { TestOrganisation } from "@dev/testing/testOrganisation";
import type { Page } from "@playwright/test";

import type { OpenPhone } from "../screenTour";

export interface ScenarioContext {
  organisation: TestOrganisation;
  /** Shared by the scenarios of one group, which run in order. */
  showcase: Showcase;
  openPhone: OpenPhone;
  /** Waits until `expectedText` is on screen, then inspects the state under `name`. */
  visitState: (page: Page, name: string, expectedText: string) => Promise<void>;
  /** Opens a sheet with `buttonNames`, inspects it under `name` and closes it. */
  visitSheet: (page: Page, name: string, ...buttonNames: string[]) => Promise<void>;
}

/** Drives the app into states that need typing, a file, a failure or records of their own. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
