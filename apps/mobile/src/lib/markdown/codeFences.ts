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
 * Returns null unless `lines[startIndex]` opens a block that keeps its indentation up to a closing
 * fence. Otherwise the end of a list item or quote could end the block at another line.
 */
function findClosingFence(lines: string[], startIndex: number): number | null {
  const opening = OPENING_FENCE_PATTERN.exec(lines[startIndex])
  if (!opening) return null

  const [, indentation, fence] = opening
  for (let lineIndex = startIndex + 1; lineIndex < lines.length; lineIndex++) {
    const line = lines[lineIndex]
    if (!line.startsWith(indentation) && line !== indentation.trimEnd()) return null
    const closing = CLOSING_FENCE_PATTERN.exec(line)
    if (closing?.[2].startsWith(fence)) return closing[1] === indentation ? lineIndex : null
  }
  return null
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
    const closingIndex = findClosingFence(lines, lineIndex)
    if (closingIndex === null) continue
    endSegment(lineIndex, false)
    endSegment(closingIndex + 1, true)
    lineIndex = closingIndex
  }
  endSegment(lines.length, false)
  return segments
}
