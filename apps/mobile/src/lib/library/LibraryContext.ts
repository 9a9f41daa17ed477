import { createContext, use } from "react"

import type { Library } from "./library"

export const LibraryContext = createContext<Library | null>(null)

export function useLibrary(): Library {
  const library = use(LibraryContext)
  if (!library) throw new Error("useLibrary was called outside LibraryContext")
  return library
}
