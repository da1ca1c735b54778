import { defineConfig } from "@playwright/test";

import { BROWSER_OPTIONS } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "tools/screenshots.ts", timeout: 600_000 },
    { name: "benchmark", testMatch: "tools/benchmark/benchmark.ts", fullyParallel: false },
  ],
  fullyParallel: true,
  workers: "100%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: "list",
  use: { ...BROWSER_OPTIONS, actionTimeout: 15_000, screenshot: "only-on-failure" },
});
