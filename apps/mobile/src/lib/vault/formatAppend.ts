import type { PendingAppend } from "@/lib/database/schema"
import type { FormattedNote } from "@/lib/export/exportNotes"
import { formatBookHeading, type MarkdownBook } from "@/lib/markdown/formatBookMarkdown"

import type { FileEnding } from "./fileEnding"

export type AppendText = Pick<PendingAppend, "text" | "noteIds" | "noteEndOffsets">

function convertLineEnds(text: string, { lineEnd }: FileEnding): string {
  return lineEnd === "\n" ? text : text.replaceAll("\n", lineEnd)
}

/** Starts with a blank line. An indented separator renders the same, but ends no front matter. */
function formatNoteSection(markdown: string, ending: FileEnding): string {
  const section = ending.hasLoneRule ? markdown.replace(/---\n$/, " $&") : markdown
  return convertLineEnds(`\n${section}`, ending)
}

/** Whether `text` contains `markdown` in any form that `formatNoteSection` gives it. */
export function containsNote(text: string, markdown: string): boolean {
  return text
    .replaceAll("\r\n", "\n")
    .replace(/ (---\n)$/, "$1")
    .includes(markdown)
}

/** Returns the text that adds `notes` to a file with `ending`. */
export function formatNotesAppend(
  ending: FileEnding,
  book: MarkdownBook,
  notes: FormattedNote[]
): AppendText {
  const heading = formatBookHeading(book)
  const hasHeading = ending.lastHeading?.normalize() === heading.normalize()
  let text = convertLineEnds(ending.closingText + (hasHeading ? "" : `\n${heading}\n`), ending)
  const noteEndOffsets: number[] = []
  for (const { markdown } of notes) {
    text += formatNoteSection(markdown, ending)
    noteEndOffsets.push(text.length)
  }
  return { text, noteIds: notes.map(note => note.id), noteEndOffsets }
}

export function formatTestAppend(ending: FileEnding, timestamp: string): AppendText {
  const text = `${ending.closingText}\n<!-- Margent test ${timestamp} -->\n`
  return { text: convertLineEnds(text, ending), noteIds: [], noteEndOffsets: [] }
}
