import { defineConfig } from "vitest/config"

// `--mode hermes` selects Hermes. Any other mode selects Node's vm.
export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  test: {
    globalSetup: "src/globalSetup.ts",
    provide: { engineName: mode === "hermes" ? "hermes" : "vm" },
    projects: (["ios", "android"] as const).map(platform => ({
      test: {
        name: platform,
        include: ["flows/*.spec.ts"],
        exclude: [`flows/*.${platform === "ios" ? "android" : "ios"}.spec.ts`],
        provide: { platform },
        testTimeout: 180_000,
        hookTimeout: 60_000,
      },
    })),
  },
}))
