import { Tensor } from "onnxruntime-node"

import type { RgbImage } from "../image/rasterImage"
import { sampleStrip, type Strip, STRIP_HEIGHT_PX } from "../lines/strip"
import type { TextLine } from "../lines/textLine"
import type { RecognizerName } from "../modelSet"
import {
  type CtcCandidate,
  type CtcOutput,
  decodeBestPath,
  type DecodedCharacter,
  getTopCandidates,
} from "./ctc"
import type { LoadedRecognizer, Models } from "./models"

/** Strip columns per CTC time step. */
export const STEP_WIDTH_PX = 8

export interface ReadingOptions {
  /** Defaults to "fast". */
  recognizerName?: RecognizerName
  /** Stretches the text along the line before it is read. */
  widthScale?: number
  /** The number of classes per time step to return in `steps`. */
  candidateCount?: number
}

export interface RecognizerInput extends ReadingOptions {
  image: RgbImage
  line: TextLine
}

export interface LineReading {
  characters: DecodedCharacter[]
  /** The candidates of each time step, the most probable first. Empty without `candidateCount`. */
  steps: CtcCandidate[][]
  /** Image pixels along the line per time step. */
  stepSize: number
}

export function runRecognizer(
  { image, line, widthScale, ...options }: RecognizerInput,
  models: Models
): Promise<LineReading> {
  return readStrip(sampleStrip(image, line, { widthScale }), models, options)
}

export async function readStrip(
  strip: Strip,
  models: Models,
  { recognizerName = "fast", candidateCount }: Omit<ReadingOptions, "widthScale"> = {}
): Promise<LineReading> {
  const output = await recognizeStrip(strip, await models.getRecognizer(recognizerName))
  const steps = getTopCandidates(output, candidateCount ?? 1)
  const stepSize = STEP_WIDTH_PX * strip.columnSize
  return {
    characters: decodeBestPath(steps, stepSize, strip.line.height),
    steps: candidateCount ? steps : [],
    stepSize,
  }
}

/** Returns all class probabilities for a `strip` that is `STRIP_HEIGHT_PX` high. */
export async function recognizeStrip(
  strip: RgbImage,
  { session, classTexts }: LoadedRecognizer
): Promise<CtcOutput> {
  const outputs = await session.run({ [session.inputNames[0]]: createInputTensor(strip) })
  const { data, dims } = outputs[session.outputNames[0]]
  return { probabilities: data as Float32Array, stepCount: dims[1], classTexts }
}

/** Returns blue, green and red planes in the range -1 to 1, padded with 0 as in training. */
function createInputTensor({ data, width }: RgbImage): Tensor {
  const paddedWidth = (Math.ceil(width / STEP_WIDTH_PX) + 1) * STEP_WIDTH_PX
  const values = new Float32Array(3 * STRIP_HEIGHT_PX * paddedWidth)
  for (let plane = 0; plane < 3; plane++) {
    for (let row = 0; row < STRIP_HEIGHT_PX; row++) {
      const rowStart = (plane * STRIP_HEIGHT_PX + row) * paddedWidth
      for (let column = 0; column < width; column++) {
        values[rowStart + column] = data[(row * width + column) * 3 + 2 - plane] / 127.5 - 1
      }
    }
  }
  return new Tensor("float32", values, [1, 3, STRIP_HEIGHT_PX, paddedWidth])
}
