import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/find-chromium";

const PORT = 8099;

export default defineConfig({
  fullyParallel: true,
  reporter: "list",
  timeout: 120_000,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
  },
  webServer: { command: `sirv dev/dist --host 127.0.0.1 --port ${PORT} --quiet`, port: PORT },
  projects: [
    { name: "e2e", testDir: "e2e", testMatch: "*.spec.ts" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      testMatch: "capture.ts",
      use: { deviceScaleFactor: 2 },
    },
    { name: "bench", testDir: "bench", testMatch: "*.bench.ts" },
  ],
});
