import { readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { dirname, join } from "node:path"

const PACKAGE_PATH = createRequire(import.meta.url).resolve("react-native/package.json")
const DEFAULTS_PATH = "ReactCommon/react/featureflags/ReactNativeFeatureFlagsDefaults.h"
const FLAG_PATTERN = /(\w+)\(\) override \{\s+return (.+);/g

const defaultsSource = readFileSync(join(dirname(PACKAGE_PATH), DEFAULTS_PATH), "utf8")

/** React Native's feature flags, with the values that the installed version compiles in. */
export const FEATURE_FLAGS: object = Object.fromEntries(
  [...defaultsSource.matchAll(FLAG_PATTERN)].map(([, name, value]) => [
    name,
    () => JSON.parse(value),
  ])
)
