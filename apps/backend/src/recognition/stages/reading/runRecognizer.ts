import type { TextLine } from "../../geometry/textLine"
import type { RgbImage } from "../../image/rasterImage"
import { sampleStrip, type Strip } from "../../image/strip"
import { type CtcCandidate, decodeBestPath, type DecodedCharacter } from "../../language/ctc"
import type { RecognizerName } from "../../modelSet"
import { createPixelTensor } from "../../runtime/graph/pixelInput"
import { TOP_CLASSES_NAME, TOP_PROBABILITIES_NAME } from "../../runtime/graph/topClasses"
import type { LoadedRecognizer, Models } from "../../runtime/models"
import { defineTask } from "../../runtime/task"
import { READING_THRESHOLDS } from "./thresholds"

const thresholds = READING_THRESHOLDS.runRecognizer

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
  const height = models.modelSet.recognizers[options.recognizerName ?? "fast"].printStripHeight
  return readStrip(sampleStrip(image, line, { widthScale, height }), models, options)
}

export const runRecognizerTask = defineTask(
  import.meta.url,
  runRecognizer,
  input => input.recognizerName
)

export async function readStrip(
  strip: Strip,
  models: Models,
  { recognizerName = "fast", candidateCount }: Omit<ReadingOptions, "widthScale"> = {}
): Promise<LineReading> {
  const recognizer = await models.getRecognizer(recognizerName)
  const steps = await recognizeSteps(strip, recognizer, candidateCount ?? 1)
  const stepSize = models.modelSet.recognizers[recognizerName].stepWidthPx * strip.columnSize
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
  const inputs = { pixels: createPixelTensor(strip) }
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
