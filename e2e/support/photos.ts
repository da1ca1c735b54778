import { expect, type Locator, type Page } from "@playwright/test";

const HAVE_ENOUGH_DATA = 4;

/** Opens the camera from the "Add photo" tile, and returns its dialog. */
export async function openCamera(page: Page): Promise<Locator> {
  await page.getByRole("button", { name: "Add photo" }).click();
  const camera = page.getByRole("dialog", { name: "Add photos" });
  // In a browser, expo-camera reports that it is ready before its first frame has arrived.
  await expect(camera.locator("video")).toHaveJSProperty("readyState", HAVE_ENOUGH_DATA);
  return camera;
}

/** Opens the camera, takes `photoCount` photos and closes it. */
export async function takePhotos(page: Page, photoCount = 1): Promise<void> {
  const camera = await openCamera(page);
  for (let takenCount = 1; takenCount <= photoCount; takenCount++) {
    await camera.getByRole("button", { name: "Take photo" }).click();
    await expect(camera.getByText(new RegExp(`^${takenCount} photos? added`))).toBeVisible();
  }
  await camera.getByRole("button", { name: "Done" }).click();
  await expect(camera).toBeHidden();
}

/** Draws in the open signature sheet and saves it. */
export async function drawSignature(page: Page): Promise<void> {
  const box = page.getByRole("group", { name: "Signature box" });
  await box.hover({ position: { x: 40, y: 120 } });
  await page.mouse.down();
  for (const [index, y] of [50, 140, 80, 130, 90, 110].entries()) {
    await box.hover({ position: { x: 70 + 30 * index, y } });
  }
  await page.mouse.up();
  await page.getByRole("button", { name: "Save signature" }).click();
  await expect(box).toBeHidden();
}
