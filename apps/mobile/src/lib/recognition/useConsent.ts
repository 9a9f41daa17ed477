import { useDatabaseQuery } from "@/lib/database/queries"
import { useLibrary } from "@/lib/library/LibraryContext"

import { hasConsent } from "./consent"

export function useHasConsent(): boolean {
  const library = useLibrary()
  return useDatabaseQuery(["hasConsent"], () => hasConsent(library))
}
