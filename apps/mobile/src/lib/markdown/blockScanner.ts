import MarkdownIt, { type StateBlock, type Token } from "markdown-it"

type BlockRule = (
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean
) => boolean

/** In spaces. A line with this indentation is code. */
const CODE_INDENTATION = 4

/** Returns the line without its indentation and its quote and list markers. */
function getLineText(state: StateBlock, line: number): string {
  return state.src.slice(state.bMarks[line] + state.tShift[line], state.eMarks[line])
}

/** The block starts with `delimiter` at the start of a line, and ends at the next `delimiter`. */
function createDelimitedBlockRule(delimiter: string): BlockRule {
  return (state, startLine, endLine, isSilent) => {
    const firstLine = getLineText(state, startLine)
    const isOpener =
      firstLine.startsWith(delimiter) && !firstLine.includes(delimiter, delimiter.length)
    if (!isOpener || state.sCount[startLine] - state.blkIndent >= CODE_INDENTATION) return false

    for (let line = startLine + 1; line < endLine; line++) {
      const isOutsideListItem =
        !state.isEmpty(line) &&
        state.sCount[line] < Math.min(state.blkIndent, state.sCount[startLine])
      if (isOutsideListItem) return false
      if (!getLineText(state, line).includes(delimiter)) continue

      if (!isSilent) {
        state.line = line + 1
        const token = state.push("delimited_block", "", 0)
        token.markup = delimiter
      }
      return true
    }
    return false
  }
}

const parser = new MarkdownIt("commonmark").disable("inline")
parser.block.ruler.before("fence", "comment", createDelimitedBlockRule("%%"), {
  alt: ["paragraph", "reference", "blockquote", "list"],
})
// It interrupts no paragraph, because there "$$" can close math that began in the middle of a line.
parser.block.ruler.before("fence", "math", createDelimitedBlockRule("$$"))

/**
 * Returns the block tokens of CommonMark, and a "delimited_block" for each of Obsidian's closed
 * comment and math blocks. An unclosed one remains text.
 */
export function scanBlocks(markdown: string): Token[] {
  return parser.parse(markdown, {})
}
