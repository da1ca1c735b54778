import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

interface SharedFile {
  name: string;
  bytes: Buffer;
}

interface PrintedContent {
  text: string;
  /** The images that loaded. */
  imageCount: number;
}

/** Taps Export and returns the file that reaches the share sheet, which is a download here. */
export async function exportFile(page: Page): Promise<SharedFile> {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Export", exact: true }).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Like `exportFile`, with Chromium as the phone's printer. Call it once per page. */
export async function exportPdf(page: Page): Promise<SharedFile & PrintedContent> {
  let content: PrintedContent = { text: "", imageCount: 0 };
  await page.exposeFunction("renderPdf", async (html: string) => {
    const printPage = await page.context().newPage();
    await printPage.setContent(html);
    content = await printPage.evaluate(() => ({
      text: document.body.innerText.replace(/\s+/g, " "),
      imageCount: [...document.images].filter((image) => image.naturalWidth > 0).length,
    }));
    const pdf = await printPage.pdf({ preferCSSPageSize: true });
    await printPage.close();
    return pdf.toString("base64");
  });
  const file = await exportFile(page);
  return { ...file, ...content };
}
