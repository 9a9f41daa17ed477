import MarkdownIt from "markdown-it"

/** A block that includes all following text until a line closes it. */
interface OpenBlock {
  /** Reproduces the block's state at the start of the next section. */
  opener: string
  closer: string | null
}

export interface FileEnding {
  /** The last "##" line outside front matter, code and comments. */
  lastHeading: string | null
  /** Ends the block that the file leaves open, which would otherwise include appended notes. */
  closingLine: string | null
}

const HTML_COMMENT: OpenBlock = { opener: "<!--", closer: "-->" }
const OBSIDIAN_BLOCK_COMMENT: OpenBlock = { opener: "%%", closer: "%%" }
/** Pairs with a later "%%", but is plain text if there is none. */
const OBSIDIAN_INLINE_COMMENT: OpenBlock = { opener: "text %%", closer: null }

const FRONT_MATTER_OPENER_PATTERN = /^---[ \t]*(?:\n|$)/
const FRONT_MATTER_PATTERN = /^---[ \t]*(?=\n)[^]*?\n---[ \t]*(?:\n|$)/
/** The line end before a heading. A heading ends every list and quote before it. */
const SECTION_BREAK_PATTERN = /\n(?=#{1,6} )/
const BLOCK_OPENER_PATTERN = /```|~~~|<!--|%%/
/** An escape, a code span or a closed Obsidian comment. */
const CLOSED_INLINE_PATTERN = /\\.|`[^`\n]+`|%%[^]*?%%/g

const blockParser = new MarkdownIt("commonmark").disable("inline")

function findOpenBlock(markdown: string): OpenBlock | null {
  // The added heading is the last block, unless an open block includes it.
  const tokens = blockParser.parse(`${markdown}\n\n# end`, {})
  const { type, markup, content } = tokens[tokens.length - 1]
  if (type === "fence") return { opener: markup, closer: markup }
  if (type === "html_block" && content.trimStart().startsWith("<!--")) return HTML_COMMENT

  const paragraphs = tokens.filter(token => token.type === "inline").map(token => token.content)
  const unpairedText = paragraphs.join("\n").replace(CLOSED_INLINE_PATTERN, " ")
  if (/^%%/m.test(unpairedText)) return OBSIDIAN_BLOCK_COMMENT
  return unpairedText.includes("%%") ? OBSIDIAN_INLINE_COMMENT : null
}

/** Parses only the sections that can open a block, so that a file of many megabytes stays fast. */
export function analyzeFileEnding(fileText: string): FileEnding {
  const text = fileText.replace(/\r\n?/g, "\n")
  const frontMatter = FRONT_MATTER_PATTERN.exec(text)?.[0] ?? ""
  if (frontMatter === "" && FRONT_MATTER_OPENER_PATTERN.test(text)) {
    // The separator after the first note would otherwise turn that note into front matter.
    return { lastHeading: null, closingLine: "---" }
  }

  let lastHeading: string | null = null
  let openBlock: OpenBlock | null = null
  for (const section of text.slice(frontMatter.length).split(SECTION_BREAK_PATTERN)) {
    if (!openBlock?.closer && section.startsWith("## ")) {
      lastHeading = section.split("\n", 1)[0].trimEnd()
    }
    const markdown: string = openBlock ? `${openBlock.opener}\n${section}` : section
    openBlock = BLOCK_OPENER_PATTERN.test(markdown) ? findOpenBlock(markdown) : null
  }
  return { lastHeading, closingLine: openBlock?.closer ?? null }
}
