import { defineConfig } from "@playwright/test"

import { findChromium } from "./e2e/support/chromium"
import { PREVIEW_URL, WEB_SERVERS } from "./e2e/support/servers"

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  // A flow mostly waits for animations and timers, so the default of half the cores leaves them idle.
  workers: "75%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  webServer: WEB_SERVERS,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
})
