// Usage: npm start -w dev/backend -- [--stand-in | --models fallback]
import { parseArgs } from "node:util"

import { createOpenLibraryCatalog } from "@margent/backend/books/openLibraryCatalog"
import { parseConfig } from "@margent/backend/config"
import { createRecognizer } from "@margent/backend/recognition/createRecognizer"
import { exitWithError, startServer } from "@margent/backend/server"

import { createDevApp } from "./devApp"
import { fallbackModelSet } from "./fallbackModelSet"
import { selectModelSet } from "./selectModelSet"
import { createStandInApp } from "./standInBackend"

async function main(): Promise<void> {
  const { values: options } = parseArgs({
    options: { "stand-in": { type: "boolean" }, models: { type: "string", default: "auto" } },
  })
  if (options.models !== "auto" && options.models !== "fallback") {
    throw new Error(`--models is "${options.models}", expected auto or fallback`)
  }

  // A phone reaches the development backend over the LAN.
  const config = parseConfig({ HOST: "0.0.0.0", ...process.env })
  if (options["stand-in"]) return startServer(createStandInApp(config).app, config)

  const modelSet =
    options.models === "fallback"
      ? fallbackModelSet
      : await selectModelSet({ ...config.models, logProgress: console.log })
  const recognizer = await createRecognizer({ modelSet, threadCount: config.threadCount })
  const bookCatalog = createOpenLibraryCatalog(config.openLibrary)
  await startServer(createDevApp({ recognizer, bookCatalog, config }), config)
}

main().catch(exitWithError)
