import type { ChineseCatalog } from "../catalog"
import type { books as english } from "../en/books"

export const books: ChineseCatalog<typeof english> = {}
