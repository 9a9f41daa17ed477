import { useQueryClient } from "@tanstack/react-query"

import { invalidateDatabaseQueries } from "@/lib/database/queries"
import { useWrite } from "@/lib/database/useWrite"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"

import { importPhotos } from "./importPhotos"
import { incrementImportCount } from "./importProgress"
import { askToRetry, type PhotoFailure } from "./photoFailures"

interface Import {
  /** Resolves to the number of saved photos. It continues if its screen closes. */
  runImport: (photos: UnsavedPhoto[]) => Promise<number>
  isImporting: boolean
}

/** Saves photos of one book without review, and offers a retry for those that fail. */
export function useImport(): Import {
  const library = useLibrary()
  const queryClient = useQueryClient()
  const { write, isWriting } = useWrite()

  async function importWithProgress(photos: UnsavedPhoto[]): Promise<PhotoFailure[]> {
    const [{ bookId }] = photos
    incrementImportCount(bookId, "totalCount", photos.length)
    return importPhotos(library, photos, () => {
      incrementImportCount(bookId, "processedCount", 1)
      void invalidateDatabaseQueries(queryClient)
    })
  }

  async function runImport(photos: UnsavedPhoto[]): Promise<number> {
    let savedCount = 0
    await write("capture.import", async () => {
      let remainingPhotos = photos
      while (remainingPhotos.length > 0) {
        const failures = await importWithProgress(remainingPhotos)
        savedCount += remainingPhotos.length - failures.length
        remainingPhotos = await askToRetry(library, failures, photos)
      }
    })
    return savedCount
  }

  return { runImport, isImporting: isWriting }
}
