// Verifies that the bundles of `npm run bundle` hold no development code and compile for Hermes.
import assert from "node:assert/strict"
import { readFileSync } from "node:fs"

import { compileBundle, findBundle, type Platform, PLATFORMS } from "@margent/phone/bundles"

import { findDevelopmentSources } from "./bundleSources"

/** Its presence also shows that the source paths have the form that the patterns expect. */
const ENTRY_SOURCE = "/apps/mobile/index.ts"

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[]
}

async function checkBundle(platform: Platform): Promise<void> {
  const bundlePath = findBundle(platform)
  const { sections }: IndexSourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"))
  const sources = sections.flatMap(section => section.map.sources)
  assert(sources.includes(ENTRY_SOURCE), `the ${platform} source map lacks ${ENTRY_SOURCE}`)
  assert.deepEqual({ [platform]: findDevelopmentSources(sources) }, { [platform]: [] })
  await compileBundle(bundlePath)
  console.log(`${platform}: ${sources.length} sources, no development code, compiled for Hermes`)
}

await Promise.all(PLATFORMS.map(checkBundle))
