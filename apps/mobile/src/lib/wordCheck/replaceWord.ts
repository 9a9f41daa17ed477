import { findWords, type TextRange } from "@margent/shared"

const SEPARATOR_AT_END_PATTERN = /[,;:，、；：] *$/
const PUNCTUATION_AT_START_PATTERN = /^[,;:.!?，、；：。！？]? */
/** The start of the line, an opening bracket or quote, or the end of a sentence. */
const CLAUSE_START_PATTERN = /(^|[.!?。！？\p{Ps}\p{Pi}]) *$/u
const CLAUSE_END_PATTERN = /^($|[,;:.!?，、；：。！？\p{Pe}\p{Pf}])/u

/** Joins what stood before and after a removed word on its line. */
function joinLineParts(head: string, tail: string): string {
  if (CLAUSE_START_PATTERN.test(head)) {
    return (head + tail.replace(PUNCTUATION_AT_START_PATTERN, "")).trimEnd()
  }
  if (CLAUSE_END_PATTERN.test(tail)) {
    return head.replace(SEPARATOR_AT_END_PATTERN, "").trimEnd() + tail
  }
  return head.endsWith(" ") ? head + tail.trimStart() : head + tail
}

/** Keeps the wider of the two gaps around a removed line, so that paragraphs stay apart. */
function joinLines(before: string, after: string): string {
  const head = before.replace(/\n+$/, "")
  const tail = after.replace(/^\n+/, "")
  const breakCount = Math.max(before.length - head.length, after.length - tail.length)
  return head === "" || tail === "" ? head + tail : head + "\n".repeat(breakCount) + tail
}

/** An empty `replacement` also removes the space, comma or line that the word would leave behind. */
export function replaceWord(text: string, { start, end }: TextRange, replacement: string): string {
  if (replacement !== "") return text.slice(0, start) + replacement + text.slice(end)

  const lineStart = text.lastIndexOf("\n", start) + 1
  const lineEnd = `${text}\n`.indexOf("\n", end)
  const line = joinLineParts(text.slice(lineStart, start), text.slice(end, lineEnd))
  const [before, after] = [text.slice(0, lineStart), text.slice(lineEnd)]
  return findWords(line).length > 0 ? before + line + after : joinLines(before, after)
}
