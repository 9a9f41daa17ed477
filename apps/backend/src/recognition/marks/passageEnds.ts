import type { RecognizedCharacter } from "../inference/ctc"
import type { TextSelection } from "../page"
import { hasLetterOrDigit, isSentenceEnd } from "../text/characterClasses"

/** A hand lifts early at the end of a line, above all where the page curves into the spine. */
const MAX_SKIPPED_LETTER_COUNT = 4
/** Relative to the marked letters on both lines, so that two keywords stay apart. */
const MAX_SKIPPED_LETTER_RATIO = 0.3

const CLOSING_PUNCTUATION_PATTERN = /[，。、；：！？」』）》]/
const FINAL_PUNCTUATION_PATTERN = /[。！？]/

function countLetters(characters: RecognizedCharacter[]): number {
  return characters.filter(({ text }) => hasLetterOrDigit(text)).length
}

export function getSelectedCharacters(selection: TextSelection): RecognizedCharacter[] {
  return selection.characters.slice(selection.startIndex, selection.endIndex)
}

/** Whether one sentence runs from `upper` into `lower` with only a few letters unmarked. */
function isContinued(upper: TextSelection | undefined, lower: TextSelection | undefined): boolean {
  if (!upper || lower?.lineIndex !== upper.lineIndex + 1) return false
  const skipped = [
    ...upper.characters.slice(upper.endIndex),
    ...lower.characters.slice(0, lower.startIndex),
  ]
  const lastMarked = upper.characters[upper.endIndex - 1]
  if ([lastMarked, ...skipped].some(({ text }) => isSentenceEnd(text))) return false
  const markedCount = countLetters([upper, lower].flatMap(getSelectedCharacters))
  return (
    countLetters(skipped) <=
    Math.min(MAX_SKIPPED_LETTER_COUNT, MAX_SKIPPED_LETTER_RATIO * markedCount)
  )
}

/** Extends selections over the letters that a passage's strokes miss where it wraps. */
export function joinAcrossLineEnds(selections: TextSelection[]): TextSelection[] {
  return selections.map((selection, index) => ({
    ...selection,
    startIndex: isContinued(selections[index - 1], selection) ? 0 : selection.startIndex,
    endIndex: isContinued(selection, selections[index + 1])
      ? selection.characters.length
      : selection.endIndex,
  }))
}

/** Makes Chinese text start after the previous clause's punctuation and end with its full stop. */
export function alignToPunctuation(selection: TextSelection): TextSelection {
  const { characters } = selection
  let { startIndex, endIndex } = selection
  while (CLOSING_PUNCTUATION_PATTERN.test(characters[startIndex].text)) startIndex++
  while (FINAL_PUNCTUATION_PATTERN.test(characters.at(endIndex)?.text ?? "")) endIndex++
  return { ...selection, startIndex, endIndex }
}
