import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { devicePrint } from "./print";

jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 })),
}));

async function getPrintOptions() {
  await devicePrint.printToPdf("<p>Report</p>");
  return jest.mocked(printToFileAsync).mock.lastCall?.[0];
}

test("returns the URI of the printed file", async () => {
  expect(await devicePrint.printToPdf("<p>Report</p>")).toBe("file:///cache/Print/1.pdf");
});

test("prints the HTML on A4 pages", async () => {
  expect(await getPrintOptions()).toMatchObject({
    html: expect.stringContaining("<p>Report</p>"),
    width: 595,
    height: 842,
  });
});

test("sets the margins once: by option on iOS and by CSS on Android", async () => {
  const options = await getPrintOptions();

  expect(options?.margins !== undefined).toBe(Platform.OS === "ios");
  expect(options?.html?.includes("@page")).toBe(Platform.OS === "android");
});

test("refuses HTML that is too long for the WebView", async () => {
  await expect(devicePrint.printToPdf("x".repeat(15_000_001))).rejects.toThrow(RangeError);
});
