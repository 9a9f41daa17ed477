import {
  formatBookHeading,
  formatBookMarkdown,
  type MarkdownBook,
  type SortableNote,
} from "@/lib/markdown/formatBookMarkdown"

import { analyzeFileEnding, type FileEnding } from "./fileEnding"

/** Ends the file's last line and open block, adds a blank line, and uses the file's line end. */
function formatContinuation(fileText: string, ending: FileEnding, markdown: string): string {
  const isLastLineOpen = fileText !== "" && !fileText.endsWith("\n")
  const lineEnd = isLastLineOpen ? "\n" : ""
  const blockEnd = ending.closingLine === null ? "" : `${ending.closingLine}\n`
  const text = `${lineEnd}${blockEnd}\n${markdown}`

  const usesCrlf = fileText[fileText.lastIndexOf("\n") - 1] === "\r"
  return usesCrlf ? text.replaceAll("\n", "\r\n") : text
}

/** Returns the text that adds `notes` to a file with the content `fileText`. */
export function formatNotesAppend(
  fileText: string,
  book: MarkdownBook,
  notes: readonly SortableNote[]
): string {
  const ending = analyzeFileEnding(fileText)
  const includeHeading = ending.lastHeading?.normalize() !== formatBookHeading(book).normalize()
  return formatContinuation(fileText, ending, formatBookMarkdown(book, notes, { includeHeading }))
}

export function formatTestAppend(fileText: string, timestamp: string): string {
  const comment = `<!-- Margent test ${timestamp} -->\n`
  return formatContinuation(fileText, analyzeFileEnding(fileText), comment)
}
