import { normalizeText } from "./normalizeText"

interface InlineRule {
  /** Matches the characters to escape. */
  marker: RegExp
  /** If given, `marker` is markup only in a text that matches this. */
  condition?: RegExp
}

/** The inline syntax of CommonMark and Obsidian. "50%", "R&D", "$5" and "[sic]" match no rule. */
const INLINE_RULES: InlineRule[] = [
  // Escape or hard line break. It comes first, because the other rules add backslashes.
  { marker: /\\(?=[!-/:-@[-`{-~\n])/g },
  // Code
  { marker: /`/g, condition: /`[^`]*`/ },
  // Emphasis. An underscore inside a word opens none.
  { marker: /\*/g, condition: /\*[^\s*]/ },
  { marker: /_/g, condition: /(?:^|\W)_+[^\s_]/ },
  // Link, wikilink, link definition, footnote or callout
  { marker: /\[/g, condition: /\[[[^!]|\][(:[]|\^\[/ },
  // HTML or autolink
  { marker: /<(?=[a-z/!?]|[^\s<>]+>)/gi },
  // Character reference
  { marker: /&(?=#?\w+;)/g },
  // Highlight, comment or strikethrough
  { marker: /={2,}|%{2,}|~{2,}/g },
  // Math
  { marker: /\$/g, condition: /\$[^$]*\$/ },
  // Tag. It needs a character other than a digit, and "_", "-" and "/" are its only punctuation.
  { marker: /(?<![a-z\d])#(?=\d*[^\s\d!-,.:-@[-^`{-~])/gi },
  // Block identifier
  { marker: /(?<![a-z\d])\^(?=[a-z\d-]+$)/gim },
]

/** Starts a quote, a heading or a bullet list. */
const BLOCK_MARKER_PATTERN = /^(?:>|(?:#{1,6}|[-+*])(?=[ \t]|$))/gm
/** A thematic break, the underline of a heading or the delimiter row of a table. */
const DELIMITER_LINE_PATTERN = /^[-*_=|:][-*_=|: \t]*$/gm
const LIST_NUMBER_PATTERN = /^\d{1,9}(?=[.)](?:[ \t]|$))/gm
const HEADING_CLOSER_PATTERN = /(?<=^|[ \t])#+$/

/** Puts a backslash before each character of `marker`, which must be ASCII punctuation. */
export function escapeMarker(marker: string): string {
  return marker.replace(/./g, "\\$&")
}

function escapeInlineSyntax(text: string): string {
  let escapedText = text
  for (const { marker, condition } of INLINE_RULES) {
    if (!condition || condition.test(text)) escapedText = escapedText.replace(marker, escapeMarker)
  }
  return escapedText
}

/** Markdown renders no white space around a line, and reads an indented line as code. */
function splitTrimmedLines(text: string): string[] {
  return normalizeText(text)
    .split("\n")
    .map(line => line.trim())
}

/** Returns Markdown paragraphs that render as `text`. */
export function escapeParagraphs(text: string): string {
  const paragraphs = splitTrimmedLines(text)
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
  return escapeInlineSyntax(paragraphs)
    .replace(BLOCK_MARKER_PATTERN, "\\$&")
    .replace(DELIMITER_LINE_PATTERN, "\\$&")
    .replace(LIST_NUMBER_PATTERN, "$&\\")
}

/** Returns the content of a heading that renders as `text` on one line. */
export function escapeHeading(text: string): string {
  const line = splitTrimmedLines(text).filter(Boolean).join(" ")
  return escapeInlineSyntax(line).replace(HEADING_CLOSER_PATTERN, "\\$&")
}
