import { defineConfig } from "@playwright/test"

import { findChromium } from "./e2e/support/chromium"
import { PREVIEW_URL, WEB_SERVERS } from "./e2e/support/servers"

const DISABLED_FEATURES = [
  // Chromium otherwise starts renderers for its own toolbar and a spare one in each test's window.
  "InitialWebUI",
  "PreloadTopChromeWebUI",
  "SpareRendererForSitePerProcess",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  "WebUIReloadButton",
  // This list replaces Playwright's, so it repeats the entries that affect the flows.
  "HttpsUpgrades",
  "MediaRouter",
  "PaintHolding",
  "Translate",
]

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: "100%",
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
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", `--disable-features=${DISABLED_FEATURES.join(",")}`],
    },
  },
})
