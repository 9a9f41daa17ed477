import type { BookSearchResult } from "@margent/shared"

export interface BookCatalog {
  /** `query` is a title or an ISBN, as the reader typed it. */
  searchBooks(query: string): Promise<BookSearchResult[]>
}

/** The catalog sent no usable response. The message is logged, so it never holds the query. */
export class BookCatalogError extends Error {
  constructor(message: string) {
    super(message)
    this.name = "BookCatalogError"
  }
}
