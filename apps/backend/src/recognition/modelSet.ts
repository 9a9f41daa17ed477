import { join } from "node:path"

import { getWeightPath } from "./weights/weightPath"

export interface DetectorModel {
  modelPath: string
  /** Text probability above which a pixel belongs to the core of a line. */
  pixelThreshold: number
  /** Mean text probability below which a core is discarded. */
  lineThreshold: number
  /** A core is grown by its area times this ratio over its perimeter to cover the glyphs. */
  unclipRatio: number
}

export interface RecognizerModel {
  modelPath: string
  /** PaddleOCR's inference.yml, or a text file with one character per line. */
  dictionaryPath: string
  /** Strip columns per CTC time step. */
  stepWidthPx: number
  /** The stretch along the line at which print is read. Defaults to 1. */
  printWidthScale?: number
  /** The number of strip rows at which print is read. Defaults to 48. */
  printStripHeight?: number
  /** Set on a PP-OCR graph that reads strips of other heights than the 48 rows of its export. */
  needsVariableHeight?: boolean
  /** A fine-tuned graph, which runs instead of that of `modelPath` and refers to its weights. */
  tunedGraphPath?: string
  /** Extends the graph of `modelPath` by more classes, which follow those of its dictionary. */
  extension?: { graphPath: string; dictionaryPath: string }
}

/**
 * "draft" reads English print, and "fast" the other print and the unconfirmed words of a draft.
 * "accurate" reads handwriting and low-confidence print at a higher cost.
 * "latin" and "traditional" are the fast recognizer, adapted to Latin handwriting and to Traditional
 * Chinese print.
 */
export type RecognizerName = "draft" | "fast" | "accurate" | "latin" | "traditional"

/** Plain data, so that it can be sent to worker threads. */
export interface ModelSet {
  detector: DetectorModel
  recognizers: Record<RecognizerName, RecognizerModel>
  latinStrip: {
    /** The number of rows at which Latin handwriting is read. */
    height: number
    /** The Latin recognizer's stretch. Unstretched letters are often narrower than a time step. */
    widthScale: number
    /** The strip columns that the accurate recognizer gets for each letter. */
    accurateLetterWidthPx: number
  }
  /** Extends the fast recognizer's graph to tell handwriting from print. */
  inkHeadPath: string
}

/** It does not depend on a downloaded model, so it serves every model set. */
export const DRAFT_RECOGNIZER: RecognizerModel = {
  modelPath: getWeightPath("draftRecognizer.onnx"),
  dictionaryPath: getWeightPath("draftRecognizer.txt"),
  stepWidthPx: 4,
  printStripHeight: 32,
}

/** Describes PP-OCRv6 in `modelDirectory`, which holds one subdirectory per model repository. */
export function getStandardModelSet(modelDirectory: string): ModelSet {
  const getRecognizerModel = (repositoryName: string): RecognizerModel => ({
    modelPath: join(modelDirectory, repositoryName, "inference.onnx"),
    dictionaryPath: join(modelDirectory, repositoryName, "inference.yml"),
    stepWidthPx: 8,
  })
  return {
    detector: {
      modelPath: join(modelDirectory, "PP-OCRv6_tiny_det_onnx", "inference.onnx"),
      pixelThreshold: 0.2,
      lineThreshold: 0.4,
      unclipRatio: 1.4,
    },
    recognizers: {
      draft: DRAFT_RECOGNIZER,
      fast: getRecognizerModel("PP-OCRv6_tiny_rec_onnx"),
      accurate: {
        ...getRecognizerModel("PP-OCRv6_medium_rec_onnx"),
        printStripHeight: 32,
        needsVariableHeight: true,
      },
      latin: {
        ...getRecognizerModel("PP-OCRv6_tiny_rec_onnx"),
        tunedGraphPath: getWeightPath("latinRecognizer.onnx"),
        dictionaryPath: getWeightPath("latinRecognizer.txt"),
      },
      traditional: {
        ...getRecognizerModel("PP-OCRv6_tiny_rec_onnx"),
        extension: {
          graphPath: getWeightPath("traditionalHead.onnx"),
          dictionaryPath: getWeightPath("traditionalHead.txt"),
        },
      },
    },
    latinStrip: { height: 32, widthScale: 1.6, accurateLetterWidthPx: 16 },
    inkHeadPath: getWeightPath("inkHead.onnx"),
  }
}
