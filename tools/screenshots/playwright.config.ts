import { defineConfig } from "@playwright/test"

import testConfig from "../../playwright.config"

export default defineConfig({ ...testConfig, testDir: ".", outputDir: "../../test-results" })
