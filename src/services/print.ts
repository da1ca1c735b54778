import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

export interface PrintService {
  /** Renders `html` to A4 pages in a temporary PDF file, and returns the file's URI. */
  printToPdf: (html: string) => Promise<string>;
}

const A4_SIZE_POINTS = { width: 595, height: 842 };
const MARGIN_POINTS = 40;
/** Android's WebView loads at most 20 MiB of Base64. */
const MAX_HTML_LENGTH = 15_000_000;

/** Chromium takes its margins and page numbers from CSS. iOS takes its margins as an option. */
export const CHROMIUM_PAGE_STYLE = `<style>
  @page {
    size: A4;
    margin: ${MARGIN_POINTS}pt;
    @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7pt sans-serif; }
  }
</style>`;

export const devicePrint: PrintService = {
  printToPdf: async (html) => {
    if (html.length > MAX_HTML_LENGTH) {
      throw new RangeError(`html length ${html.length} exceeds maximum ${MAX_HTML_LENGTH}`);
    }
    const margins = {
      top: MARGIN_POINTS,
      right: MARGIN_POINTS,
      bottom: MARGIN_POINTS,
      left: MARGIN_POINTS,
    };
    // Without textZoom, Android scales the document's text by the phone's font size setting.
    const options =
      Platform.OS === "ios"
        ? { html, margins }
        : { html: html + CHROMIUM_PAGE_STYLE, textZoom: 100 };
    return (await printToFileAsync({ ...A4_SIZE_POINTS, ...options })).uri;
  },
};
