import type { Locator } from "@playwright/test";

interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Taps `button`, which opens the system's picker, and picks `files`. */
export async function pickFiles(button: Locator, ...files: TestFile[]): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(files);
}
