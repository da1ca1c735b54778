import { CHROMIUM_PAGE_STYLE, type PrintService } from "@/services/print";
import type { ShareService } from "@/services/share";

declare global {
  interface Window {
    /** Exposed by the end-to-end tests. Returns the PDF in Base64. */
    renderPdf?: (html: string) => Promise<string>;
  }
}

/** A page cannot make a PDF by itself. Without `renderPdf`, the file holds the HTML. */
export const browserPrint: PrintService = {
  printToPdf: async (html) => {
    const pagedHtml = html + CHROMIUM_PAGE_STYLE;
    if (window.renderPdf) return `data:application/pdf;base64,${await window.renderPdf(pagedHtml)}`;
    return URL.createObjectURL(new Blob([pagedHtml], { type: "text/html" }));
  },
};

/** Downloads the file. HTML from `browserPrint` goes to the print dialog, which can save a PDF. */
export const browserShare: ShareService = {
  shareFile: async ({ uri, name }) => {
    const { type } = await (await fetch(uri)).blob();
    if (type === "text/html") openPrintDialog(uri);
    else Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  },
};

function openPrintDialog(uri: string): void {
  const frame = Object.assign(document.createElement("iframe"), { src: uri, hidden: true });
  frame.addEventListener("load", () => {
    frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}
