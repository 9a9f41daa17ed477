import { findPaintedSpans } from "../excerpt/paintedSpans"
import { classifyInk, classifyShapes, findHandwrittenSpans } from "../handwriting/classifyInk"
import { erasePrint } from "../handwriting/erasePrint"
import { previewLine } from "../handwriting/reading/previewLine"
import { readHandwriting } from "../handwriting/reading/readHandwriting"
import { stackBands } from "../handwriting/retraceLines"
import { addStyleEvidence } from "../handwriting/styleEvidence"
import { runDetector } from "../inference/runDetector"
import { runRecognizer } from "../inference/runRecognizer"
import { orderLines } from "../layout/readingOrder"
import { followGlyphs } from "../lines/followGlyphs"
import { findMarkedSpans } from "../marks/classifyMarks"
import { readPrint } from "../text/readPrint"

/** The functions that run in worker threads. Each takes cloneable input and the thread's models. */
export const tasks = {
  runDetector,
  runRecognizer,
  followGlyphs,
  readPrint,
  orderLines,
  findPaintedSpans,
  findMarkedSpans,
  classifyInk,
  classifyShapes,
  findHandwrittenSpans,
  addStyleEvidence,
  erasePrint,
  stackBands,
  previewLine,
  readHandwriting,
}

export type TaskName = keyof typeof tasks
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0]
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>
