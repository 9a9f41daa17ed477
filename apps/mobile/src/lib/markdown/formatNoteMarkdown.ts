import { formatPageLabel, type PageRange } from "@/lib/notes/pageLabel"

import { escapeParagraphs } from "./escapeText"
import { escapeThought } from "./escapeThought"
import { normalizeText } from "./normalizeText"
import { normalizeTag } from "./tagSyntax"

export interface MarkdownNote extends Partial<PageRange> {
  excerptText: string
  thoughtText: string
  tags: readonly string[]
}

/** A blank line: "---" directly under a paragraph would turn the paragraph into a heading. */
const BLOCK_SEPARATOR = "\n\n"
/** Without the spaces, CommonMark joins the lines of verse. */
const HARD_LINE_BREAK = "  \n"

/** False for the notes that an export skips. */
export function hasNoteText(note: Pick<MarkdownNote, "excerptText" | "thoughtText">): boolean {
  return normalizeText(note.excerptText) !== "" || normalizeText(note.thoughtText) !== ""
}

function formatExcerpt(excerptText: string): string {
  const paragraphs = escapeParagraphs(excerptText)
  if (paragraphs === "") return ""
  const lines = paragraphs.replace(/(.)\n(?=.)/g, `$1${HARD_LINE_BREAK}`).split("\n")
  return lines.map(line => (line === "" ? ">" : `> ${line}`)).join("\n")
}

function formatTags(tags: readonly string[]): string {
  const names = tags.map(normalizeTag).filter(Boolean)
  return names.map(name => `#${name}`).join(" ")
}

/** Returns one note from its page heading to its separator, with a final newline. */
export function formatNoteMarkdown(note: MarkdownNote): string {
  const blocks = [
    note.page ? `### p.${formatPageLabel(note)}` : "### no page",
    formatExcerpt(note.excerptText),
    escapeThought(note.thoughtText),
    formatTags(note.tags),
    "---",
  ]
  return `${blocks.filter(Boolean).join(BLOCK_SEPARATOR)}\n`
}
