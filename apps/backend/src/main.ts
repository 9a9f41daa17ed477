import { createApp } from "./app"
import { createOpenLibraryCatalog } from "./books/openLibraryCatalog"
import { parseConfig } from "./config"
import { ensureModelFiles } from "./models/ensureModelFiles"
import { STANDARD_MODEL_FILES } from "./models/standardModelFiles"
import { createRecognizer } from "./recognition/createRecognizer"
import { getStandardModelSet } from "./recognition/modelSet"
import { exitWithError, startServer } from "./server"

async function main(): Promise<void> {
  const config = parseConfig(process.env)
  await ensureModelFiles(STANDARD_MODEL_FILES, { ...config.models, logProgress: console.log })

  const modelSet = getStandardModelSet(config.models.directory)
  const recognizer = await createRecognizer({ modelSet, threadCount: config.threadCount })
  const bookCatalog = createOpenLibraryCatalog(config.openLibrary)
  await startServer(createApp({ recognizer, bookCatalog, config }), config)
}

main().catch(exitWithError)
