import { Tensor } from "onnxruntime-node"

import type { TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { sampleStrip, type Strip } from "../../image/strip"
import { type CtcCandidate, decodeBestPath, type DecodedCharacter } from "../../language/ctc"
import type { HandwritingRecognizerName, RecognizerName } from "../../modelSet"
import { TOP_CLASSES_NAME, TOP_PROBABILITIES_NAME } from "../../runtime/graph/topClasses"
import type { LoadedRecognizer, Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import { READING_THRESHOLDS } from "./thresholds"

const thresholds = READING_THRESHOLDS.runRecognizer

/** Strip columns per CTC time step. */
const STEP_WIDTH_PX = 8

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

export const runRecognizerTask = defineTask(
  import.meta.url,
  runRecognizer,
  input => input.recognizerName
)

export async function readStrip(
  strip: Strip,
  models: Models,
  {
    recognizerName = "fast",
    candidateCount,
  }: { recognizerName?: HandwritingRecognizerName; candidateCount?: number } = {}
): Promise<LineReading> {
  const recognizer = await models.getRecognizer(recognizerName)
  const steps = await recognizeSteps(strip, recognizer, candidateCount ?? 1)
  const stepSize = STEP_WIDTH_PX * strip.columnSize
  return {
    characters: decodeBestPath(steps, stepSize, strip.line.height),
    steps: candidateCount ? steps : [],
    stepSize,
  }
}

/** Returns up to `candidateCount` classes for each time step, the most probable first. */
async function recognizeSteps(
  strip: RgbImage,
  { session, classTexts }: LoadedRecognizer,
  candidateCount: number
): Promise<CtcCandidate[][]> {
  const inputs = { [session.inputNames[0]]: createInputTensor(strip) }
  const outputs = await session.run(inputs, [TOP_PROBABILITIES_NAME, TOP_CLASSES_NAME])
  const probabilities = outputs[TOP_PROBABILITIES_NAME].data as Float32Array
  const classIndexes = outputs[TOP_CLASSES_NAME].data as BigInt64Array
  const [, stepCount, rankCount] = outputs[TOP_CLASSES_NAME].dims
  return Array.from({ length: stepCount }, (_, stepIndex) => {
    const candidates: CtcCandidate[] = []
    for (let rank = 0; rank < Math.min(candidateCount, rankCount); rank++) {
      const index = stepIndex * rankCount + rank
      const probability = probabilities[index]
      if (rank > 0 && probability <= thresholds.minCandidateProbability) break
      candidates.push({ text: classTexts[Number(classIndexes[index])], probability })
    }
    return candidates
  })
}

/** Returns blue, green and red planes in the range -1 to 1, padded with 0 as in training. */
function createInputTensor({ data, width, height }: RgbImage): Tensor {
  const paddedWidth = (Math.ceil(width / STEP_WIDTH_PX) + 1) * STEP_WIDTH_PX
  const values = new Float32Array(3 * height * paddedWidth)
  for (let plane = 0; plane < 3; plane++) {
    for (let row = 0; row < height; row++) {
      const rowStart = (plane * height + row) * paddedWidth
      for (let column = 0; column < width; column++) {
        values[rowStart + column] = data[(row * width + column) * 3 + 2 - plane] / 127.5 - 1
      }
    }
  }
  return new Tensor("float32", values, [1, 3, height, paddedWidth])
}
