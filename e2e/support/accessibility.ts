import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { COLOR_SCHEMES } from "./screenTour";

const MIN_TOUCH_TARGET_SIZE = 44;
/** react-native-web removes the role of a modal under another, but leaves its other attributes. */
const COVERED_MODAL_SELECTOR = "body > div:has([aria-modal]:not([role]))";

/** Fails the test, without ending it, on an axe violation in either theme or a small target. */
export async function expectAccessible(page: Page, name: string): Promise<void> {
  const findings = [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
  expect.soft([...new Set(findings)], name).toEqual([]);
}

async function findAxeViolations(page: Page): Promise<string[]> {
  const findings: string[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode differs only for cross-origin frames, and saves opening a page per scan.
    const { violations } = await new AxeBuilder({ page })
      .exclude(COVERED_MODAL_SELECTOR)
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

function findSmallTargets(page: Page): Promise<string[]> {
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
