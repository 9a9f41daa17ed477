import type { Token } from "markdown-it"

import { scanBlocks } from "@/lib/markdown/blockScanner"
import { createCheckpoint } from "@/lib/scheduling/checkpoint"

/** A block that includes the following text. */
interface OpenBlock {
  /** A line that opens a block of the same kind. */
  opener: string
  /** Null if a blank line ends the block. */
  closer: string | null
}

export interface FileEnding {
  /** The last top-level heading of level 1 or 2, with "#" markers. */
  lastHeading: string | null
  /** Ends the last line and any open block, which would otherwise include appended notes. */
  closingText: string
  /** Line 1 is the only "---" line, so a second one would turn the file into front matter. */
  hasLoneRule: boolean
  lineEnd: "\n" | "\r\n"
}

const FRONT_MATTER_OPENER_PATTERN = /^---[ \t]*(?=[\r\n]|$)/
const FRONT_MATTER_CLOSER_PATTERN = /[\r\n]---[ \t]*$/m
const FIRST_PROPERTY_PATTERN = /^---\s+[^\s:]+:/
/** After line 1, a line that is no YAML property, list item, comment or continuation. */
const PROSE_LINE_PATTERN = /[\r\n](?![\s#]|- |[^\s:]+:(?:\s|$)|$)|\n\r?\n\S/

/** In characters. Hermes scans the longest chunk well within 100 ms. */
const MIN_CHUNK_LENGTH = 1000
const MAX_CHUNK_LENGTH = 16_000
/** The line end before a heading, a list item or a paragraph that is in no list or quote. */
const BLOCK_BOUNDARY_PATTERN = /\n(?=#{1,6} |[-*] \S)|\n(?<=\n\r?\n)(?=\S)/
/** A line that can open a block, a heading of level 1 or 2, or a heading's underline. */
const SIGNIFICANT_LINE_PATTERN =
  /^ {0,3}(?:```|~~~|%%|\$\$|<|##?(?!\S)|[=-](?<=.(?:\r\n?|\n) *.)[=-]*[ \t]*$)/m

/** The last block of a scan, unless an open block includes it. */
const PROBE_HEADING = "### %% $$"

const RAW_ELEMENT_PATTERN = /^<(script|pre|style|textarea)(?=[ \t>]|$)/i
const HTML_BLOCKS: [openerPattern: RegExp, closer: string][] = [
  [/^<!--/, "-->"],
  [/^<\?/, "?>"],
  [/^<!\[CDATA\[/, "]]>"],
  [/^<![a-z]/i, ">"],
]

function getHtmlCloser(opener: string): string | null {
  const elementName = RAW_ELEMENT_PATTERN.exec(opener)?.[1]
  if (elementName) return `</${elementName}>`
  return HTML_BLOCKS.find(([pattern]) => pattern.test(opener))?.[1] ?? null
}

function getOpenBlock({ type, markup, content }: Token): OpenBlock | null {
  if (type === "fence" || type === "delimited_block") return { opener: markup, closer: markup }
  if (type !== "html_block") return null
  const [opener] = content.trimStart().split("\n", 1)
  return { opener, closer: getHtmlCloser(opener) }
}

function findLastHeading(tokens: Token[]): string | null {
  const index = tokens.findLastIndex(
    ({ type, tag, level }) => type === "heading_open" && level === 0 && /h[12]/.test(tag)
  )
  if (index < 0) return null
  return `${tokens[index].tag === "h1" ? "#" : "##"} ${tokens[index + 1].content}`
}

/** Ends a chunk at a block boundary, or inside a very long block at a line end. */
function* splitIntoChunks(text: string): Generator<string> {
  for (let start = 0; start < text.length;) {
    const minEnd = start + MIN_CHUNK_LENGTH
    const maxEnd = start + MAX_CHUNK_LENGTH
    const boundaryOffset = text.slice(minEnd, maxEnd).search(BLOCK_BOUNDARY_PATTERN)
    const lineEndIndex = boundaryOffset >= 0 ? minEnd + boundaryOffset : text.indexOf("\n", maxEnd)
    const end = lineEndIndex >= 0 ? lineEndIndex + 1 : text.length
    yield text.slice(start, end)
    start = end
  }
}

function getMissingLineEnd(text: string): string {
  return text === "" || text.endsWith("\n") ? "" : "\n"
}

/** Skips chunks without a significant line, so that a file of many megabytes stays fast. */
async function scanBody(
  body: string
): Promise<{ lastHeading: string | null; openBlock: OpenBlock | null }> {
  const yieldIfDue = createCheckpoint()
  let lastHeading: string | null = null
  let openBlock: OpenBlock | null = null
  for (const chunk of splitIntoChunks(body)) {
    await yieldIfDue()
    const markdown: string = openBlock ? `${openBlock.opener}\n${chunk}` : chunk
    if (!SIGNIFICANT_LINE_PATTERN.test(markdown)) continue

    const tokens = scanBlocks(markdown + getMissingLineEnd(markdown) + PROBE_HEADING)
    lastHeading = findLastHeading(tokens) ?? lastHeading
    openBlock = getOpenBlock(tokens[tokens.length - 1])
  }
  return { lastHeading, openBlock }
}

/** Returns the text after the front matter, or null if line 1 opens one that never closes. */
function getBody(fileText: string): string | null {
  if (!FRONT_MATTER_OPENER_PATTERN.test(fileText)) return fileText
  const closer = FRONT_MATTER_CLOSER_PATTERN.exec(fileText)
  return closer && fileText.slice(closer.index + closer[0].length)
}

export async function analyzeFileEnding(fileText: string): Promise<FileEnding> {
  const lineEnd = fileText[fileText.lastIndexOf("\n") - 1] === "\r" ? "\r\n" : "\n"
  const missingLineEnd = getMissingLineEnd(fileText)
  const body = getBody(fileText)
  const isUnclosedFrontMatter =
    body === null && FIRST_PROPERTY_PATTERN.test(fileText) && !PROSE_LINE_PATTERN.test(fileText)
  if (isUnclosedFrontMatter) {
    // Without the blank line, a viewer that knows no front matter shows a heading.
    const closingText = `${missingLineEnd}\n---\n`
    return { lastHeading: null, closingText, hasLoneRule: false, lineEnd }
  }

  const { lastHeading, openBlock } = await scanBody(body ?? fileText)
  const closingText = missingLineEnd + (openBlock?.closer ? `${openBlock.closer}\n` : "")
  return { lastHeading, closingText, hasLoneRule: body === null, lineEnd }
}
