import { defineConfig } from "@playwright/test"

import { WEB_SERVERS } from "../../e2e/support/servers"
import testConfig from "../../playwright.config"

export default defineConfig({
  ...testConfig,
  testDir: ".",
  outputDir: "../../test-results",
  webServer: WEB_SERVERS.map(server => ({ ...server, cwd: "../.." })),
})
