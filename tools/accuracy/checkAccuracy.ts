// Scores the production backend on a corpus and fails when a metric is outside metricLimits.json.
import { execFile } from "node:child_process"
import { resolve } from "node:path"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"

import { startBackendProcess } from "@margent/dev-backend/backendProcess"

import { findViolations } from "./limits"
import metricLimits from "./metricLimits.json"

const PROJECT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url))

async function scoreCorpus(
  corpusDirectory: string,
  modelDirectory: string
): Promise<Record<string, number>> {
  const backend = await startBackendProcess({
    entry: "@margent/backend/main",
    environment: { ...process.env, MODEL_DIRECTORY: resolve(modelDirectory), HF_HUB_OFFLINE: "1" },
  })
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [resolve(corpusDirectory, "score.mjs"), backend.url, "--json"],
      { cwd: PROJECT_DIRECTORY }
    )
    return JSON.parse(stdout)
  } finally {
    await backend.stop()
  }
}

const [corpusDirectory, modelDirectory] = process.argv.slice(2)
if (!corpusDirectory || !modelDirectory) {
  console.error("Usage: npm run check:accuracy -- CORPUS_DIRECTORY MODEL_DIRECTORY")
  process.exit(2)
}

const scores = await scoreCorpus(corpusDirectory, modelDirectory)
console.table(scores)
const violations = findViolations(scores, metricLimits)
for (const violation of violations) console.error(violation)
process.exitCode = violations.length === 0 ? 0 : 1
