/** Whole lines of a Markdown text, without the last line end. */
export interface Segment {
  text: string
  /** A fenced code block with its opening and closing fence. */
  isCode: boolean
}

/** Captures the indentation with any quote markers, and the fence. */
const OPENING_FENCE_PATTERN = /^([ \t>]*)(`{3,}(?=[^`]*$)|~{3,})/
const CLOSING_FENCE_PATTERN = /^([ \t>]*)(`{3,}|~{3,})[ \t]*$/

/**
 * Returns the end of the block that `lines[startIndex]` opens, or null if it opens none. Only a block
 * that keeps its indentation counts as closed, because the end of a list item or quote also ends it.
 */
function findBlockEnd(
  lines: string[],
  startIndex: number
): { endIndex: number; isClosed: boolean } | null {
  const opening = OPENING_FENCE_PATTERN.exec(lines[startIndex])
  if (!opening) return null

  const [, indentation, fence] = opening
  for (let lineIndex = startIndex + 1; lineIndex < lines.length; lineIndex++) {
    const line = lines[lineIndex]
    if (!line.startsWith(indentation) && line !== indentation.trimEnd()) {
      return { endIndex: lineIndex, isClosed: false }
    }
    const closing = CLOSING_FENCE_PATTERN.exec(line)
    if (closing?.[2].startsWith(fence)) {
      return { endIndex: lineIndex + 1, isClosed: closing[1] === indentation }
    }
  }
  return { endIndex: lines.length, isClosed: false }
}

/** Splits `markdown` into closed code blocks and the text between them. */
export function splitAtCodeBlocks(markdown: string): Segment[] {
  const lines = markdown.split("\n")
  const segments: Segment[] = []
  let startIndex = 0

  function endSegment(endIndex: number, isCode: boolean): void {
    if (endIndex === startIndex) return
    segments.push({ text: lines.slice(startIndex, endIndex).join("\n"), isCode })
    startIndex = endIndex
  }

  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const block = findBlockEnd(lines, lineIndex)
    if (!block) continue
    if (block.isClosed) {
      endSegment(lineIndex, false)
      endSegment(block.endIndex, true)
    }
    lineIndex = block.endIndex - 1
  }
  endSegment(lines.length, false)
  return segments
}
