import type { LineSpan } from "../../../geometry/coordinates"
import { getLineLength, sliceLine, type TextLine } from "../../../geometry/textLine"
import type { RecognizedCharacter } from "../../../language/ctc"
import type { Models } from "../../../runtime/models"
import { defineTask } from "../../../runtime/task"
import { READING_THRESHOLDS } from "../thresholds"
import { type PrintInput, readPrint } from "./readPrint"
import { restoreSpaces } from "./restoreSpaces"

const thresholds = READING_THRESHOLDS.readSpan

export interface SpanInput extends PrintInput {
  span: LineSpan
}

/** Reads `span` of `line` in context. The characters' offsets refer to the whole line. */
export async function readSpan(
  { span, ...input }: SpanInput,
  models: Models
): Promise<RecognizedCharacter[]> {
  const context = addContext(input.line, span)
  const characters = await readPrint({ ...input, line: sliceLine(input.line, context) }, models)
  return restoreSpaces(characters).map(character => shiftSpan(character, context.start))
}

export const readSpanTask = defineTask(import.meta.url, readSpan, input => input.recognizerName)

/** Returns the part of `line` that is read for `span`. */
export function addContext(line: TextLine, span: LineSpan): LineSpan {
  const extension = thresholds.endExtension * line.height
  const contextLength = thresholds.contextLength * line.height
  return {
    start: Math.max(span.start - contextLength, -extension),
    end: Math.min(span.end + contextLength, getLineLength(line) + extension),
  }
}

export function shiftSpan<Span extends LineSpan>(span: Span, offset: number): Span {
  return { ...span, start: span.start + offset, end: span.end + offset }
}
