import { readFile } from "node:fs/promises"
import { join } from "node:path"

import { decodeImage } from "@margent/backend/recognition/image/decodeImage"
import { getStandardModelSet } from "@margent/backend/recognition/modelSet"
import { createModels } from "@margent/backend/recognition/runtime/models"
import type { TaskRunner } from "@margent/backend/recognition/runtime/task"
import type { HandwrittenWord } from "@margent/backend/recognition/stages/reading/handwriting/decodePasses"
import { readRemarks } from "@margent/backend/recognition/stages/reading/handwriting/readRemarks"
import { WORD_PATTERN } from "@margent/backend/recognition/stages/reading/handwriting/wordConfidence"
import { getMean } from "@margent/backend/recognition/statistics"

const CONFIDENCE_BIN_COUNT = 5

interface ScoredWord extends HandwrittenWord {
  isCorrect: boolean
  hasCorrectAlternative: boolean
}

function splitWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? []
}

/** A word is correct if `expectedWords` has it in any position. */
function scoreWords(words: HandwrittenWord[], expectedWords: string[]): ScoredWord[] {
  const missedWords = [...expectedWords]
  const matchFlags = words.map(({ text }) => {
    const index = missedWords.indexOf(text.toLowerCase())
    if (index >= 0) missedWords.splice(index, 1)
    return index >= 0
  })
  const isMissed = (text: string): boolean =>
    splitWords(text).every(word => missedWords.includes(word))
  return words.map((word, index) => ({
    ...word,
    isCorrect: matchFlags[index],
    hasCorrectAlternative: word.alternatives.some(isMissed),
  }))
}

function printRate(title: string, words: ScoredWord[], key: keyof ScoredWord): void {
  const rate = getMean(words.map(word => Number(word[key])))
  console.log(`${title}: ${(100 * rate).toFixed(1)}% of ${words.length}`)
}

const [rowDirectory, modelDirectory] = process.argv.slice(2)
if (!modelDirectory) throw new Error("usage: evaluate.ts ROW_DIRECTORY MODEL_DIRECTORY")
const models = createModels(getStandardModelSet(modelDirectory), 1)
const runner: TaskRunner = { run: async (task, input) => task.execute(input, models) }
const labels: { file: string; text: string }[] = JSON.parse(
  await readFile(join(rowDirectory, "labels.json"), "utf8")
)

const words: ScoredWord[] = []
for (const { file, text } of labels) {
  const image = await decodeImage(await readFile(join(rowDirectory, file)))
  const centerline = [0, image.width].map(x => ({ x, y: image.height / 2 }))
  const remarks = [[{ centerline, height: image.height }]]
  const [[line]] = await readRemarks({ image, remarks, language: "en" }, runner)
  words.push(...scoreWords(line.words, splitWords(text)))
}

const correctWords = words.filter(word => word.isCorrect)
const wrongWords = words.filter(word => !word.isCorrect)
const flaggedWrongWords = wrongWords.filter(word => word.isLowConfidence)
const expectedCount = labels.flatMap(({ text }) => splitWords(text)).length
console.log(`Word F1: ${((2 * correctWords.length) / (words.length + expectedCount)).toFixed(3)}`)
printRate("Wrong words flagged", wrongWords, "isLowConfidence")
printRate("Correct words flagged", correctWords, "isLowConfidence")
printRate(
  "Flagged wrong words with a correct alternative",
  flaggedWrongWords,
  "hasCorrectAlternative"
)
for (let bin = 0; bin < CONFIDENCE_BIN_COUNT; bin++) {
  const [low, high] = [bin / CONFIDENCE_BIN_COUNT, (bin + 1) / CONFIDENCE_BIN_COUNT]
  const binWords = words.filter(({ confidence }) => confidence > low && confidence <= high)
  printRate(`Correct words at confidence ${low} to ${high}`, binWords, "isCorrect")
}
