import { and, desc, eq, isNotNull, sql } from "drizzle-orm"

import { notes, type PageSource } from "@/lib/database/schema"
import {
  formatPageLabel,
  isValidPage,
  NO_PAGE,
  type NotePage,
  parsePageLabel,
} from "@/lib/notes/pageLabel"
import type { Database } from "@/services/services"

export interface PageField {
  text: string
  source: PageSource | null
}

/** Returns the page of the book's newest note that has one. */
export function getLatestPage(database: Database, bookId: string): NotePage {
  const latestNote = database
    .select({ page: notes.page, lastPage: notes.lastPage, pageSource: notes.pageSource })
    .from(notes)
    .where(and(eq(notes.bookId, bookId), isNotNull(notes.page)))
    .orderBy(desc(notes.createdAt), desc(sql`rowid`))
    .limit(1)
    .get()
  return latestNote ?? NO_PAGE
}

export function getNextPage(database: Database, bookId: string): NotePage {
  const { page, lastPage } = getLatestPage(database, bookId)
  const previousPage = lastPage ?? page
  if (previousPage === null || !isValidPage(previousPage + 1)) return NO_PAGE
  return { page: previousPage + 1, lastPage: null, pageSource: "sequence" }
}

/** Returns the field's content until the reader touches it. A typed page or a range is never replaced. */
export function suggestPageField(initialPage: NotePage, printedPage: number | null): PageField {
  if (printedPage !== null && initialPage.pageSource !== "typed" && !initialPage.lastPage) {
    return { text: formatPageLabel({ page: printedPage }), source: "photo" }
  }
  return { text: formatPageLabel(initialPage), source: initialPage.pageSource }
}

/** Returns null if the text is neither a page nor blank. */
export function parsePageField({ text, source }: PageField): NotePage | null {
  const range = parsePageLabel(text)
  return range && { ...range, pageSource: source }
}
