import { AxeBuilder } from "@axe-core/playwright";
import { SCREEN_GROUPS } from "@dev/showcase/screens";
import { createShowcase } from "@dev/showcase/showcase";
import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { COLOR_SCHEMES, tourScreens } from "./support/screenTour";

const MIN_TOUCH_TARGET_SIZE = 44;

for (const [groupName, screens] of Object.entries(SCREEN_GROUPS)) {
  test(
    `the ${groupName} screens have no accessibility violation`,
    { tag: "@accessibility" },
    async ({ organisation, openPhone }) => {
      test.slow();
      const violations: string[] = [];

      await tourScreens({
        screens,
        openPhone,
        showcase: await createShowcase(organisation),
        visit: async (page, name) => {
          const findings = [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
          violations.push(...findings.map((finding) => `${name}: ${finding}`));
        },
      });

      expect([...new Set(violations)]).toEqual([]);
    }
  );
}

async function findAxeViolations(page: Page) {
  const findings: string[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode differs only for cross-origin frames, and saves opening a page per scan.
    const { violations } = await new AxeBuilder({ page })
      .options({ resultTypes: ["violations"] })
      .setLegacyMode()
      .analyze();
    findings.push(
      ...violations.map(
        ({ id, nodes }) => `${id} at ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, "")}`
      )
    );
  }
  return findings;
}

function findSmallTargets(page: Page) {
  return page
    .locator("input, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]")
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (element) => `touch target "${element.ariaLabel ?? element.innerText}" is too small`
          ),
      MIN_TOUCH_TARGET_SIZE
    );
}
