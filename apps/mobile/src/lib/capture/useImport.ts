import { useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"

import { invalidateDatabaseQueries } from "@/lib/database/queries"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"

import { importPhotos } from "./importPhotos"
import { incrementImportCount } from "./importProgress"

/** Returns a function that imports photos without review. It continues if its screen closes. */
export function useImport(): (bookId: string, photos: UnsavedPhoto[]) => Promise<void> {
  const { t } = useTranslation()
  const library = useLibrary()
  const queryClient = useQueryClient()

  function reportResult(total: number, failedIndexes: number[]): void {
    const count = failedIndexes.length
    const importedCount = total - count
    const positions = failedIndexes.map(photoIndex => photoIndex + 1).join(", ")
    if (count === 0) return showToast(t("capture.notesSaved", { count: total }))
    if (importedCount === 0) return showErrorToast(t("capture.import.failed"))
    showErrorToast(t("capture.import.partlyFailed", { count, importedCount, total, positions }))
  }

  return async (bookId, photos) => {
    incrementImportCount(bookId, "totalCount", photos.length)
    const failedIndexes = await importPhotos(library, photos, () => {
      incrementImportCount(bookId, "processedCount", 1)
      void invalidateDatabaseQueries(queryClient)
    })
    reportResult(photos.length, failedIndexes)
  }
}
