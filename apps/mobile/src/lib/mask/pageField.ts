import { MAX_PAGE_NUMBER } from "@margent/shared"
import { and, desc, eq, isNotNull, sql } from "drizzle-orm"

import { type Note, notes, type PageSource } from "@/lib/database/schema"
import { parsePageNumber } from "@/lib/notes/pageNumber"
import type { Database } from "@/services/services"

export type NotePage = Pick<Note, "page" | "pageSource">

export const NO_PAGE: NotePage = { page: null, pageSource: null }

export interface PageField {
  text: string
  source: PageSource | null
}

/** Returns the page of the book's newest note that has one. */
export function getLatestPage(database: Database, bookId: string): number | null {
  const latestNote = database
    .select({ page: notes.page })
    .from(notes)
    .where(and(eq(notes.bookId, bookId), isNotNull(notes.page)))
    .orderBy(desc(notes.createdAt), desc(sql`rowid`))
    .limit(1)
    .get()
  return latestNote?.page ?? null
}

export function getNextPage(database: Database, bookId: string): NotePage {
  const previousPage = getLatestPage(database, bookId)
  if (previousPage === null || previousPage >= MAX_PAGE_NUMBER) return NO_PAGE
  return { page: previousPage + 1, pageSource: "sequence" }
}

/** Returns the field's content until the reader touches it. A typed page is never replaced. */
export function suggestPageField(initialPage: NotePage, printedPage: number | null): PageField {
  if (printedPage !== null && initialPage.pageSource !== "typed") {
    return { text: String(printedPage), source: "photo" }
  }
  return { text: String(initialPage.page ?? ""), source: initialPage.pageSource }
}

/** Returns null if the text is neither a page nor blank. */
export function parsePageField({ text, source }: PageField): NotePage | null {
  const parsedPage = parsePageNumber(text)
  return parsedPage.isValid ? { page: parsedPage.page, pageSource: source } : null
}
