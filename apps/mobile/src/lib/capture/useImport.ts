import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { invalidateDatabaseQueries } from "@/lib/database/queries"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"

import { importPhotos } from "./importPhotos"
import { incrementImportCount } from "./importProgress"

/** Returns a function that imports photos without review. It continues if its screen closes. */
export function useImport(): (bookId: string, pickerUris: string[]) => Promise<void> {
  const { t } = useTranslation()
  const library = useLibrary()
  const queryClient = useQueryClient()

  function reportResult(total: number, failedIndexes: number[]): void {
    const count = failedIndexes.length
    const importedCount = total - count
    const positions = failedIndexes.map(photoIndex => photoIndex + 1).join(", ")
    if (count === 0) showToast(t("capture.notesSaved", { count: total }))
    else if (importedCount === 0) showErrorToast(t("capture.import.failed"))
    else
      showErrorToast(t("capture.import.partlyFailed", { count, importedCount, total, positions }))
  }

  return async (bookId, pickerUris) => {
    incrementImportCount(bookId, "totalCount", pickerUris.length)
    const failedIndexes = await importPhotos(library, bookId, pickerUris, () => {
      incrementImportCount(bookId, "processedCount", 1)
      void invalidateDatabaseQueries(queryClient)
    })
    reportResult(pickerUris.length, failedIndexes)
  }
}
