import type { Page } from "@playwright/test";

import { BROWSER_OPTIONS } from "./browser";
import { COLOR_SCHEMES } from "./screenTour";

const OTHER_VIEWPORTS = {
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
};

/** Captures the top of the page in both themes, and on a small phone and a tablet. */
export async function captureLoaded(page: Page, name: string): Promise<void> {
  await scrollToTop(page);
  await captureThemes(page, name, "loaded");
  await captureOtherViewports(page, name);
}

async function captureOtherViewports(page: Page, name: string): Promise<void> {
  for (const [viewportName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await captureImage(page, `${name}/loaded-${viewportName}`);
  }
  await page.setViewportSize(BROWSER_OPTIONS.viewport);
}

/** Doubles the content's text. A phone scales it no further, and its chips and figures less. */
export async function captureLargeText(page: Page, name: string): Promise<void> {
  await page
    .locator("[role=main] :is(span, h1, h2, h3, input, textarea)")
    .evaluateAll((elements: HTMLElement[]) => {
      const sizes = elements.map((element) => 2 * parseFloat(getComputedStyle(element).fontSize));
      elements.forEach(({ style }, index) =>
        Object.assign(style, { fontSize: `${sizes[index]}px`, lineHeight: 1.35 })
      );
    });
  await captureImage(page, `${name}/loaded-large-text`);
}

export async function captureThemes(page: Page, name: string, state: string): Promise<void> {
  for (const colorScheme of COLOR_SCHEMES.toReversed()) {
    await page.emulateMedia({ colorScheme });
    await captureImage(page, `${name}/${state}-${colorScheme}`);
  }
}

async function captureImage(page: Page, fileName: string): Promise<void> {
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 }))
      )
  );
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

function scrollToTop(page: Page): Promise<void> {
  return page
    .locator("[role=main] div")
    .evaluateAll((elements) => elements.forEach((element) => (element.scrollTop = 0)));
}
