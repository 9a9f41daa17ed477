import { findPaintedSpans } from "../stages/selection/paintedSpans"
import {
  classifyInk,
  classifyShapes,
  findHandwrittenSpans,
} from "../stages/inkClassification/classifyInk"
import { erasePrint } from "../stages/inkClassification/erasePrint"
import { previewLine } from "../stages/reading/handwriting/previewLine"
import { readHandwriting } from "../stages/reading/handwriting/readHandwriting"
import { stackBands } from "../stages/inkClassification/retraceLines"
import { addStyleEvidence } from "../stages/inkClassification/styleEvidence"
import { runDetector } from "../stages/detection/runDetector"
import { runRecognizer } from "../stages/reading/runRecognizer"
import { orderLines } from "../stages/layout/readingOrder"
import { refineCenterline } from "../stages/detection/refineCenterline"
import { findMarkedSpans } from "../stages/markClassification/classifyMarks"
import { readPrint } from "../stages/reading/print/readPrint"

/** The functions that run in worker threads. Each takes cloneable input and the thread's models. */
export const tasks = {
  runDetector,
  runRecognizer,
  refineCenterline,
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
