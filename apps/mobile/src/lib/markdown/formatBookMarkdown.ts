import { escapeHeading } from "./escapeText"
import { formatNoteMarkdown, hasNoteText, type MarkdownNote } from "./formatNoteMarkdown"
import { normalizeText } from "./normalizeText"

export interface MarkdownBook {
  title: string
  author?: string | null
}

export interface SortableNote extends MarkdownNote {
  createdAt: string
}

/** Sorts notes without a page last. */
const MISSING_PAGE = Number.MAX_SAFE_INTEGER

function compareNotes(first: SortableNote, second: SortableNote): number {
  const pageDifference = (first.page ?? MISSING_PAGE) - (second.page ?? MISSING_PAGE)
  return pageDifference || Date.parse(first.createdAt) - Date.parse(second.createdAt)
}

/** Returns the book's "##" line, without a line end. */
export function formatBookHeading({ title, author }: MarkdownBook): string {
  const parts = [title, author ?? ""].map(normalizeText).filter(Boolean)
  return `## ${escapeHeading(parts.join(" — "))}`
}

/**
 * Returns the heading and the notes that have text, by page and then by creation time. The result
 * ends with one newline, or is "" if it has neither a heading nor a note.
 */
export function formatBookMarkdown(
  book: MarkdownBook,
  notes: readonly SortableNote[],
  { includeHeading = true }: { includeHeading?: boolean } = {}
): string {
  const sections = notes.filter(hasNoteText).sort(compareNotes).map(formatNoteMarkdown)
  if (includeHeading) sections.unshift(`${formatBookHeading(book)}\n`)
  return sections.join("\n")
}
