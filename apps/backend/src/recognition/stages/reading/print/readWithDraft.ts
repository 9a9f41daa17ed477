import {
  getSpanCenter,
  getSpanLength,
  intersectSpans,
  type LineSpan,
  mergeSpans,
} from "../../../geometry/coordinates"
import { joinCharacters } from "../../../language/characterClasses"
import type { RecognizedCharacter } from "../../../language/ctc"
import type { Models } from "../../../runtime/models"
import { getSum } from "../../../statistics"
import { READING_THRESHOLDS } from "../thresholds"
import { raiseAgreedConfidences } from "./agreement"
import { findUnconfirmedWords, findUnconfirmedEnds, isConfident, readDraft } from "./readDraft"
import { addContext, readSpan, type SpanInput } from "./readSpan"
import { replaceSpan } from "./replaceSpan"

const thresholds = READING_THRESHOLDS.readWithDraft

/**
 * Like `readSpan` with the fast recognizer, which here reads only what the draft recognizer leaves
 * unconfirmed: a few words of English print, and all of any other line.
 */
export async function readWithDraft(
  input: SpanInput,
  models: Models
): Promise<RecognizedCharacter[]> {
  const { line } = input
  const draftSpan = addContext(line, input.span)
  const draft = await readDraft({ ...input, span: draftSpan }, models)
  const spans = mergeSpans([
    ...findUnconfirmedWords(draft),
    ...findUnconfirmedEnds(draft, draftSpan, line.height),
  ])
  const unconfirmedLength = getSum(
    spans.map(span => getSpanLength(intersectSpans(span, draftSpan)))
  )
  // Old-style digits and note numbers are told by their size beside the letters of the line.
  const hasDigit = /\d/.test(joinCharacters(draft))
  if (hasDigit || unconfirmedLength >= thresholds.maxUnconfirmedRatio * getSpanLength(draftSpan)) {
    return raiseAgreedConfidences(await readSpan(input, models), draft)
  }

  let characters = draft
  for (const group of mergeSpans(spans, thresholds.minSpanGap * line.height)) {
    const reading = await readSpan({ ...input, span: intersectSpans(group, draftSpan) }, models)
    const rereading = raiseAgreedConfidences(reading, draft)
    for (const span of spans.filter(({ start, end }) => start >= group.start && end <= group.end)) {
      const replaced = replaceSpan(characters, span, rereading, line.height)
      characters = keepOuterSpaces(characters, span, replaced)
    }
  }
  return characters
}

/** The fast recognizer drops spaces, so `replaced` gets those that `draft` has at the ends of `span`. */
export function keepOuterSpaces(
  draft: readonly RecognizedCharacter[],
  span: LineSpan,
  replaced: readonly RecognizedCharacter[]
): RecognizedCharacter[] {
  const head = draft.filter(character => getSpanCenter(character) < span.start)
  const tail = draft.filter(character => getSpanCenter(character) > span.end)
  const middle = replaced.slice(head.length, replaced.length - tail.length)
  const text = joinCharacters(middle)
  const selectSpace = (character?: RecognizedCharacter): RecognizedCharacter[] =>
    character?.text === " " && isConfident(character) ? [character] : []
  // A space after the first character, or before the last, is the same one beside a restored glyph.
  const leadingSpace = /^(?:$| |\S \S|[.,;:?!)])/.test(text) ? [] : selectSpace(draft[head.length])
  const trailingSpace = /(?: |\S \S)$/.test(text) ? [] : selectSpace(draft.at(-1 - tail.length))
  return [...head, ...leadingSpace, ...middle, ...trailingSpace, ...tail]
}
