import { scanBlocks } from "./blockScanner"
import { splitAtCodeBlocks } from "./codeFences"
import { escapeMarker } from "./escapeText"
import { normalizeText } from "./normalizeText"

/** The indentation, quote markers and list markers of a line. The limit keeps matching linear. */
const CONTAINER_PREFIX_PATTERN = /^(?:[ \t>]|(?:[-+*]|\d{1,9}[.)])[ \t]){0,64}?/

const STRUCTURE_MARKER_PATTERNS = [
  // Heading
  /#(?=#{0,5}(?:[ \t]|$))/,
  // Underline of a heading
  /-(?=-*[ \t]*$)|=(?==*[ \t]*$)/,
  // Thematic break, which separates notes
  /-(?=(?:[ \t]*-){2,}[ \t]*$)|\*(?=(?:[ \t]*\*){2,}[ \t]*$)|_(?=(?:[ \t]*_){2,}[ \t]*$)/,
  // Code fence
  /`{3,}(?=[^`\n]*$)|~{3,}/,
  // Link definition, which would turn "[sic]" in any excerpt of the file into a link
  /\[(?!\^)(?=(?:\\[^]|[^[\]\\])*\]:)/,
]

const STRUCTURE_MARKER_SOURCE = STRUCTURE_MARKER_PATTERNS.map(({ source }) => source).join("|")
const STRUCTURE_LINE_PATTERN = new RegExp(
  `(${CONTAINER_PREFIX_PATTERN.source})(${STRUCTURE_MARKER_SOURCE})`,
  "gm"
)

// These patterns first match escapes, code spans and pairs, to skip them, and capture only an opener.
const COMMENT_OPENER_PATTERN = /\\.|`[^`\n]+`|%%.*?%%|(%{2,})/g
const MATH_OPENER_PATTERN = /\\.|`[^`\n]+`|\$\$[^]*?\$\$|(\${2,})/g
const HTML_OPENER_PATTERN = /\\.|`[^`\n]+`|<(!--|[!?]|[a-z][a-z\d-]*(?=[\s/>]|$))/gi
const HTML_CLOSER_PATTERN = /-->|<\/[a-z\d-]+>/gi

const VOID_ELEMENT_NAMES = new Set(["br", "img", "wbr"])

function escapeStructureLines(text: string): string {
  return text.replace(
    STRUCTURE_LINE_PATTERN,
    (_match, prefix: string, marker: string) => prefix + escapeMarker(marker)
  )
}

function escapeOpener(match: string, opener: string | undefined): string {
  return opener ? escapeMarker(opener) : match
}

/** In Obsidian, an unclosed comment or math block extends to the end of the file. */
function escapeUnclosedDelimiters(text: string): string {
  if (!/%%|\$\$/.test(text)) return text

  const lines = text.split("\n")
  for (const { type, map: lineRange } of scanBlocks(text)) {
    if (type !== "inline" || !lineRange) continue
    const paragraph = lines.slice(...lineRange).join("\n")
    paragraph
      .replace(COMMENT_OPENER_PATTERN, escapeOpener)
      .replace(MATH_OPENER_PATTERN, escapeOpener)
      .split("\n")
      .forEach((line, lineOffset) => (lines[lineRange[0] + lineOffset] = line))
  }
  return lines.join("\n")
}

function escapeUnclosedHtml(text: string): string {
  const closers = [...text.matchAll(HTML_CLOSER_PATTERN)]
  const lastOffsetByCloser = new Map(closers.map(match => [match[0].toLowerCase(), match.index]))

  return text.replace(HTML_OPENER_PATTERN, (match, opener: string | undefined, offset: number) => {
    const name = opener?.toLowerCase()
    if (!name || VOID_ELEMENT_NAMES.has(name)) return match
    const closerOffset = lastOffsetByCloser.get(name === "!--" ? "-->" : `</${name}>`)
    const isClosed = closerOffset !== undefined && closerOffset >= offset + match.length
    return isClosed ? match : `\\${match}`
  })
}

/** An HTML block includes every line up to the next blank one, even an opening code fence. */
function canEndInHtmlBlock(text: string): boolean {
  return /<\/?[a-z]/i.test(text) && !text.endsWith("\n")
}

/** Keeps the reader's own Markdown, and escapes only what would affect the notes around it. */
export function escapeThought(thought: string): string {
  const segments = splitAtCodeBlocks(normalizeText(thought))
  const escapedSegments = segments.map(({ text, isCode }, segmentIndex) => {
    if (isCode) return text
    const escapedText = escapeUnclosedDelimiters(escapeUnclosedHtml(escapeStructureLines(text)))
    const precedesCode = segmentIndex < segments.length - 1
    return precedesCode && canEndInHtmlBlock(text) ? `${escapedText}\n` : escapedText
  })
  // A list item can continue after a code block, which changes how its delimiters pair.
  return escapeUnclosedDelimiters(escapedSegments.join("\n"))
}
