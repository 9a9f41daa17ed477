// Verifies that the bundles of `npm run bundle` hold no development code.
import assert from "node:assert/strict"
import { existsSync, readdirSync, readFileSync } from "node:fs"
import { join } from "node:path"

import { APP_DIRECTORY } from "./appDirectory"
import { findDevelopmentSources } from "./bundleSources"

/** Its presence also shows that the source paths have the form that the patterns expect. */
const ENTRY_SOURCE = "/apps/mobile/index.ts"

function readSources(platform: string): string[] {
  const directory = join(APP_DIRECTORY, "dist/_expo/static/js", platform)
  assert(existsSync(directory), `${directory} does not exist; run "npm run bundle" first`)
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith(".hbc.map"))
    .flatMap(fileName => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources)
}

for (const platform of ["ios", "android"]) {
  const sources = readSources(platform)
  assert(sources.includes(ENTRY_SOURCE), `the ${platform} source map lacks ${ENTRY_SOURCE}`)
  assert.deepEqual({ [platform]: findDevelopmentSources(sources) }, { [platform]: [] })
  console.log(`${platform}: ${sources.length} sources, no development code`)
}
