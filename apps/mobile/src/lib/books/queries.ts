import { useIsFocused } from "@react-navigation/native"

import { useDatabaseQuery } from "@/lib/database/queries"
import type { Book } from "@/lib/database/schema"

import { getBook, listShelfBooks, type ShelfBook } from "./repository"

export function useShelfBooks(): ShelfBook[] {
  return useDatabaseQuery(["shelf"], listShelfBooks, { isSubscribed: useIsFocused() })
}

export function useBook(bookId: string): Book | null {
  return useDatabaseQuery(["book", bookId], database => getBook(database, bookId))
}
