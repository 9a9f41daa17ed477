const { getAndroidPreset, getIOSPreset } = require("jest-expo/config")

const PACKAGES_TO_TRANSFORM = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "expo",
  "lucide-react-native",
  "nanoid",
  "react-native",
  "standard-navigation",
  "uniwind",
]

function createProject(platform, preset, testPattern) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/src/**/${testPattern}`],
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join("|")}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      // The compiled entry loads every export of react-native, including the DevMenu native module.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "\\.css$": "<rootDir>/test/emptyModule.js",
    },
  }
}

module.exports = {
  projects: [
    createProject("ios", getIOSPreset(), "*.test.tsx"),
    createProject("android", getAndroidPreset(), "*.platforms.test.tsx"),
  ],
  maxWorkers: "100%",
  testTimeout: 60_000,
  // A worker holds over 1 GB by its last file, and can take longer than the default 500 ms to exit.
  workerGracefulExitTimeout: 5_000,
}
