import { readFileSync } from "node:fs"
import { fileURLToPath } from "node:url"

import { defineConfig, type Plugin } from "vitest/config"

/** Imports Drizzle's migrations as strings, as babel-plugin-inline-import does in the app. */
const sqlImportPlugin: Plugin = {
  name: "sql-import",
  load: id =>
    id.endsWith(".sql") ? `export default ${JSON.stringify(readFileSync(id, "utf8"))}` : null,
}

export default defineConfig({
  plugins: [sqlImportPlugin],
  resolve: {
    alias: {
      "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)),
      "@test": fileURLToPath(new URL("apps/mobile/test", import.meta.url)),
    },
  },
  test: {
    // Jest runs *.test.tsx, which need React Native.
    include: ["{apps,packages,dev,tools}/**/*.test.ts"],
    setupFiles: ["vitest.setup.ts"],
    // Some tests load ONNX Runtime without the worker pool, which otherwise sets this.
    env: { ORT_DISABLE_TELEMETRY: "1" },
    maxWorkers: "100%",
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
})
