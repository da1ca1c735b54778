import { SCREEN_GROUPS } from "@dev/showcase/screens";
import { createShowcase } from "@dev/showcase/showcase";

import { expectAccessible } from "./support/accessibility";
import { test } from "./support/fixtures";
import { SCENARIO_GROUPS, tourScenarios } from "./support/scenarios";
import { tourScreens } from "./support/screenTour";

for (const [groupName, screens] of Object.entries(SCREEN_GROUPS)) {
  test(
    `the ${groupName} screens have no accessibility violation`,
    { tag: "@accessibility" },
    async ({ organisation, openPhone }) => {
      test.slow();
      const showcase = await createShowcase(organisation);

      await tourScreens({ screens, openPhone, showcase, visit: expectAccessible });
    }
  );
}

// These are the states that a worker meets. `npm run screenshots` checks every group.
for (const groupName of ["session", "run", "interruption"] as const) {
  test(
    `the ${groupName} scenarios have no accessibility violation`,
    { tag: "@accessibility" },
    async ({ organisation, openPhone }) => {
      test.slow();
      const scenarios = SCENARIO_GROUPS[groupName];

      await tourScenarios({ scenarios, organisation, openPhone, visit: expectAccessible });
    }
  );
}
