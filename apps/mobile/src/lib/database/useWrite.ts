import { useQueryClient } from "@tanstack/react-query"
import { useCallback, useState } from "react"

import { beginAttempt, showErrorToast } from "@/lib/feedback/toast"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import { useLibrary } from "@/lib/library/LibraryContext"

import { invalidateDatabaseQueries } from "./queries"

interface WriteOptions {
  /** False for a write on each keystroke, which must not repeat every query. */
  refreshesQueries?: boolean
}

/**
 * Calls `applyChange` at once, then refreshes every query. If it throws, the failure is shown and
 * logged under `operation`, and the result is false. It never rejects.
 */
export type Write = (
  operation: string,
  applyChange: (library: Library) => unknown,
  options?: WriteOptions
) => Promise<boolean>

/** The one way in which the UI changes the library. */
export function useWrite(): { write: Write; isWriting: boolean } {
  const library = useLibrary()
  const queryClient = useQueryClient()
  const [pendingCount, setPendingCount] = useState(0)

  const write = useCallback<Write>(
    async (operation, applyChange, { refreshesQueries = true } = {}) => {
      const endAttempt = beginAttempt(operation)
      setPendingCount(count => count + 1)
      try {
        await applyChange(library)
        return true
      } catch (error) {
        library.errorLog.recordError(operation, error)
        showErrorToast(i18n.t("common.writeFailed"))
        return false
      } finally {
        endAttempt()
        setPendingCount(count => count - 1)
        if (refreshesQueries) await invalidateDatabaseQueries(queryClient)
      }
    },
    [library, queryClient]
  )

  return { write, isWriting: pendingCount > 0 }
}
