import { useDatabaseQuery } from "@/lib/database/queries"

import { type FlaggedWord, listFlaggedWords } from "./flaggedWords"

/** The book's button, its rows and the editor share one query. */
export function useFlaggedWords(bookId: string): FlaggedWord[] {
  return useDatabaseQuery(["flaggedWords", bookId], database => listFlaggedWords(database, bookId))
}
