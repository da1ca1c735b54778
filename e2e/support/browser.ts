import { existsSync } from "node:fs";
import path from "node:path";

import type { PlaywrightTestConfig } from "@playwright/test";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];
/** Each of these starts a renderer for every window, which doubles the cost of opening a phone. */
const TOOLBAR_FEATURES = [
  "InitialWebUI",
  "PreloadTopChromeWebUI",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxFullPopup",
  "WebUIOmniboxPopup",
  "WebUIReloadButton",
];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name))
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("Chromium is not on PATH; install it or set CHROMIUM_PATH");
  return executablePath;
}

/** A phone-sized Chromium with a fake camera. */
export const BROWSER_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: "Europe/London",
  launchOptions: {
    executablePath: findChromium(),
    args: [
      "--use-fake-device-for-media-stream",
      "--disable-gpu",
      `--disable-features=${TOOLBAR_FEATURES.join()}`,
    ],
  },
} satisfies PlaywrightTestConfig["use"];
