import { getWordProbabilities } from "./language/lexicon"
import { detectMarks } from "./pipelines/detectMarks"
import { recognizeExcerpt } from "./pipelines/recognizeExcerpt"
import { recognizePage } from "./pipelines/recognizePage"
import { recognizeThought } from "./pipelines/recognizeThought"
import type { Recognizer } from "./recognizer"
import type { TaskRunner } from "./runtime/task"
import { createWorkerPool, type RunnerOptions, type WorkerPoolOptions } from "./runtime/workerPool"

/** The user waits for detect and page, whereas the app sends the other requests in the background. */
const FOREGROUND_PRIORITY = 1

/** Resolves once the models are loaded. The calling thread only coordinates the workers. */
export async function createRecognizer(
  options: Pick<WorkerPoolOptions, "modelSet" | "threadCount">
): Promise<Recognizer> {
  // This module imports every stage, so no request waits for a worker to compile one.
  const pool = await createWorkerPool({ ...options, preloadModuleUrl: import.meta.url })
  // Parsing the word list during a request would stall the calling thread.
  getWordProbabilities()

  async function runPipeline<Response>(
    pipeline: (runner: TaskRunner) => Promise<{ response: Response }>,
    runnerOptions: RunnerOptions
  ): Promise<Response> {
    const runner = pool.createRunner(runnerOptions)
    try {
      return (await pipeline(runner)).response
    } finally {
      runner.release()
    }
  }

  return {
    detectMarks: (image, signal) =>
      runPipeline(runner => detectMarks(image, runner), { signal, priority: FOREGROUND_PRIORITY }),
    recognizeExcerpt: (image, mask, signal) =>
      runPipeline(runner => recognizeExcerpt(image, mask, runner), { signal }),
    recognizePage: (image, signal) =>
      runPipeline(runner => recognizePage(image, runner), {
        signal,
        priority: FOREGROUND_PRIORITY,
      }),
    recognizeThought: (image, language, signal) =>
      runPipeline(runner => recognizeThought(image, language, runner), { signal }),
    close: pool.close,
  }
}
