import { useConsent } from "@/lib/recognition/useConsent"

import { useOpenPages } from "./useOpenPages"
import { type PhotoSource, usePhotoPicker } from "./usePhotoPicker"

const MAX_IMPORT_PHOTO_COUNT = 50

/** Both resolve when the picker closes. */
export interface Capture {
  /** Opens the camera. */
  capturePage: (bookId: string) => Promise<void>
  /** Opens the photo library. */
  importPages: (bookId: string) => Promise<void>
}

export function useCapture(): Capture {
  const pickPhotos = usePhotoPicker()
  const openPages = useOpenPages()
  const { confirmMissingServer } = useConsent()

  async function startCapture(source: PhotoSource, bookId: string): Promise<void> {
    if (!(await confirmMissingServer())) return
    const photos = await pickPhotos(source, { purpose: "page", bookId }, MAX_IMPORT_PHOTO_COUNT)
    // Not awaited: the reader can capture the next page during an import.
    if (photos.length > 0) void openPages(photos)
  }

  return {
    capturePage: bookId => startCapture("camera", bookId),
    importPages: bookId => startCapture("library", bookId),
  }
}
