import { readPaintedText } from "./excerpt/readPaintedText"
import { decodeImage, decodeMask } from "./image/decodeImage"
import { analyzePage } from "./layout/analyzePage"
import type { Page } from "./page"
import type { Recognizer } from "./recognizer"
import { createWorkerPool, type TaskRunner, type WorkerPoolOptions } from "./workers/workerPool"

/** Resolves once the models are loaded. The calling thread only coordinates the workers. */
export async function createRecognizer(options: WorkerPoolOptions): Promise<Recognizer> {
  const pool = await createWorkerPool(options)
  return {
    async detectMarks(image, signal) {
      await loadPage(image, pool.createRunner(signal))
      return { boxes: [], text: "", pageNumber: null }
    },

    async recognizeExcerpt(image, mask, signal) {
      const runner = pool.createRunner(signal)
      const [page, decodedMask] = await Promise.all([loadPage(image, runner), decodeMask(mask)])
      return { text: await readPaintedText(page, decodedMask, runner) }
    },

    async recognizeThought(image, _language, signal) {
      await loadPage(image, pool.createRunner(signal))
      return { text: "" }
    },

    close: pool.close,
  }
}

async function loadPage(file: Uint8Array, runner: TaskRunner): Promise<Page> {
  return analyzePage(await decodeImage(file), runner)
}
