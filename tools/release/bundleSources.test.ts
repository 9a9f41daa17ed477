import { expect, it } from "vitest"

import { findDevelopmentSources } from "./bundleSources"

it.each([
  "/dev/stand-ins/src/fileStore.ts",
  "/apps/mobile/test/factories.ts",
  "/node_modules/sql.js/dist/sql-wasm.js",
  "/apps/mobile/node_modules/react-native-web/dist/index.js",
])("reports %s", source => {
  expect(findDevelopmentSources([source])).toEqual([source])
})

it.each([
  "/apps/mobile/src/services/device/database.ts",
  "/node_modules/expo/src/dev/index.ts",
  "/node_modules/drizzle-orm/sql/sql.js",
])("accepts %s", source => {
  expect(findDevelopmentSources([source])).toEqual([])
})
