import { rotateCounterclockwise } from "./geometry/coordinates"
import { findPaintedBand } from "./stages/selection/paintedBand"
import { readPaintedText } from "./pipelines/recognizeExcerpt"
import { getWordProbabilities } from "./language/lexicon"
import { recognizeThought } from "./pipelines/recognizeThought"
import { decodeImage, decodeMask } from "./image/decodeImage"
import { analyzePage } from "./stages/layout/analyzePage"
import { removeFacingPage } from "./stages/layout/facingPage"
import { detectPassages } from "./pipelines/detectMarks"
import type { Page } from "./stages/page"
import { readPageNumber } from "./stages/pageNumber/readPageNumber"
import type { Recognizer } from "./recognizer"
import { assembleText } from "./stages/assembly/assembleText"
import { createWorkerPool, type TaskRunner, type WorkerPoolOptions } from "./runtime/workerPool"

/** Resolves once the models are loaded. The calling thread only coordinates the workers. */
export async function createRecognizer(options: WorkerPoolOptions): Promise<Recognizer> {
  const pool = await createWorkerPool(options)
  // Parsing the word list during a request would stall the calling thread.
  getWordProbabilities()

  async function runRequest<Result>(
    signal: AbortSignal | undefined,
    recognize: (runner: TaskRunner) => Promise<Result>
  ): Promise<Result> {
    const runner = pool.createRunner(signal)
    try {
      return await recognize(runner)
    } finally {
      runner.release()
    }
  }

  return {
    detectMarks: (image, signal) =>
      runRequest(signal, async runner => {
        const page = removeFacingPage(await loadPage(image, runner))
        const { selections, boxes } = await detectPassages(page, runner)
        return {
          boxes: boxes.map(box => ({
            ...box,
            ...rotateCounterclockwise(box, page.quarterTurnCount),
          })),
          text: assembleText(page, selections),
          pageNumber: await readPageNumber(page, selections.at(0)?.lineIndex, runner),
        }
      }),

    recognizeExcerpt: (image, mask, signal) =>
      runRequest(signal, async runner => {
        const [photo, decodedMask] = await Promise.all([decodeImage(image), decodeMask(mask)])
        const page = await analyzePage(photo, runner, findPaintedBand(decodedMask))
        return { text: await readPaintedText(removeFacingPage(page), decodedMask, runner) }
      }),

    recognizeThought: (image, language, signal) =>
      runRequest(signal, async runner => ({
        text: await recognizeThought(await loadPage(image, runner), language, runner),
      })),

    close: pool.close,
  }
}

async function loadPage(file: Uint8Array, runner: TaskRunner): Promise<Page> {
  return analyzePage(await decodeImage(file), runner)
}
