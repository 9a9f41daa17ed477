import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { invalidateDatabaseQueries } from "@/lib/database/queries"
import { showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { Database } from "@/services/services"

/** Returns false, after showing a toast, if `write` throws. */
type TryWrite = (write: (database: Database) => void) => boolean

/**
 * Unlike a mutation, the write ends within the event handler, so no keystroke can arrive between
 * reading a field, storing its text and updating the field.
 */
export function useSynchronousWrite({ refreshesQueries = true } = {}): TryWrite {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const queryClient = useQueryClient()

  return write => {
    try {
      write(database)
    } catch {
      showErrorToast(t("common.writeFailed"))
      return false
    }
    if (refreshesQueries) void invalidateDatabaseQueries(queryClient)
    return true
  }
}
