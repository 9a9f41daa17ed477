import type { TextRange } from "./api"
import { startsWithListMarker } from "./text"

/** Final punctuation with closing marks and note numbers after it, or the end of a line. */
const BOUNDARY_PATTERN =
  /[。！？]+[\p{Pe}\p{Pf}]*|[.!?…](?: ?[.!?…»]|[\p{Pe}\p{Pf}\p{Pi}"'\p{No}º*†])*(?=\s)|.(?=\n)/gu
/** A title, a reference or an initial. A capital or a number follows it inside a sentence. */
const ABBREVIATION_PATTERN =
  /(?:^|[^\p{L}’'])(?:Mrs?|Ms|Dr|Prof|St|Mt|Mme|Rev|Gen|Capt|[Ff]ig|[Vv]ol|ch|cf|vs|pp?|e\.g|i\.e|[A-HJ-Z])\.$/u
const ITEM_NUMBER_PATTERN = /^\s*(?:\d{1,2}|[a-z])\.$/

/** Returns the sentences of `text` with their punctuation. One may span several lines of verse. */
export function findSentences(text: string): TextRange[] {
  const sentences: TextRange[] = []
  let start = 0
  function endSentence(end: number): void {
    const length = text.slice(start, end).trimStart().length
    if (length > 0) sentences.push({ start: end - length, end })
    start = end
  }
  for (const match of text.matchAll(BOUNDARY_PATTERN)) {
    const end = match.index + match[0].length
    if (isBoundary(text.slice(start, end), text.slice(end))) endSentence(end)
  }
  endSentence(text.trimEnd().length)
  return sentences
}

function isBoundary(sentence: string, rest: string): boolean {
  if (rest.startsWith("\n\n") || /[。！？][\p{Pe}\p{Pf}]*$/u.test(sentence)) return true
  if (rest.startsWith("\n") && startsWithListMarker(rest.slice(1))) return true
  return (
    /[.!?…][^\p{L}\p{Nd},;:]*º?$/u.test(sentence) &&
    !/^\s+[([]?\p{Ll}/u.test(rest) &&
    !ABBREVIATION_PATTERN.test(sentence) &&
    !ITEM_NUMBER_PATTERN.test(sentence)
  )
}
