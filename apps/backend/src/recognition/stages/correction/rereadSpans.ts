import { isCenteredIn, type LineSpan, removeSpans } from "../../geometry/coordinates"
import { getLineLength } from "../../geometry/textLine"
import { hasFullWidth, joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import type { TaskRunner } from "../../runtime/task"
import { getMean } from "../../statistics"
import type { PrintedLine } from "../page"
import type { PrintInput } from "../reading/print/readPrint"
import { readSpanTask } from "../reading/print/readSpan"
import { replaceSpan } from "../reading/print/replaceSpan"
import { restoreMarks } from "../reading/print/restoreMarks"
import { isLostInRereading } from "./legibility"
import { isCompressed } from "./lowConfidenceSpans"
import { CORRECTION_THRESHOLDS } from "./thresholds"

const thresholds = CORRECTION_THRESHOLDS.rereadSpans

export type RereadInput = Pick<PrintInput, "image" | "isTraditional" | "recognizerName">

/** Keeps the least confident of the spans of `lines`, as many as one request has time for. */
export function limitSpans(lines: readonly PrintedLine[], spansByLine: LineSpan[][]): LineSpan[][] {
  const entries = lines.flatMap(({ line, characters }, index) =>
    spansByLine[index].map(span => ({
      span,
      length: (Math.min(span.end, getLineLength(line)) - Math.max(span.start, 0)) / line.height,
      confidence: getMean(getSpanCharacters(characters, span).map(({ confidence }) => confidence)),
    }))
  )
  const keptSpans = new Set<LineSpan>()
  let totalLength = 0
  for (const { span, length } of entries.sort(
    (first, second) => first.confidence - second.confidence
  )) {
    totalLength += length + thresholds.spanOverhead
    if (totalLength <= thresholds.maxTotalLength) keptSpans.add(span)
  }
  return spansByLine.map(spans => spans.filter(span => keptSpans.has(span)))
}

/** Returns `printedLine` with `spans` as another recognizer reads them, by default the accurate one. */
export async function rereadSpans(
  input: RereadInput,
  printedLine: PrintedLine,
  spans: LineSpan[],
  runner: TaskRunner
): Promise<PrintedLine> {
  if (spans.length === 0) return printedLine
  const { line, characters, excludedSpans, ink } = printedLine
  const rereadings = await Promise.all(
    spans.map(span => {
      const reading = getSpanCharacters(characters, span)
      const text = joinCharacters(reading)
      const widthScale = isCompressed(reading, line.height) ? thresholds.compressedWidthScale : 1
      const isFullWidth = hasFullWidth(text) && !/[\p{Script=Latin}\d]{2}/u.test(text)
      return runner.run(readSpanTask, {
        recognizerName: "accurate",
        ...input,
        line,
        span,
        isFullWidth,
        widthScale,
      })
    })
  )
  const merged = spans.reduce((result, span, index) => {
    const rereading = rereadings[index].map(character => addCandidates(character, characters))
    return replaceSpan(result, span, rereading, line.height)
  }, characters)
  return {
    ...printedLine,
    characters: removeSpans(restoreMarks(merged, ink), excludedSpans),
    isUnreadable: spans.some(span =>
      isLostInRereading(getSpanCharacters(characters, span), getSpanCharacters(merged, span))
    ),
  }
}

function getSpanCharacters(
  characters: RecognizedCharacter[],
  span: LineSpan
): RecognizedCharacter[] {
  return characters.filter(character => isCenteredIn(character, span))
}

/** Adds what `firstReading` has at the position of `character` to its candidates. */
function addCandidates(
  character: RecognizedCharacter,
  firstReading: RecognizedCharacter[]
): RecognizedCharacter {
  const firstCandidates = getSpanCharacters(firstReading, character)
    .slice(0, 1)
    .flatMap(({ text, confidence, candidates = [] }) => [
      { text, probability: confidence },
      ...candidates,
    ])
    .filter(({ text }) => text !== character.text)
    .map(({ text, probability }) => ({
      text,
      probability: thresholds.firstReadingWeight * probability,
    }))
  const candidates = [...(character.candidates ?? []), ...firstCandidates]
  return {
    ...character,
    candidates: candidates.sort((first, second) => second.probability - first.probability),
  }
}
