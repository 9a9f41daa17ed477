import { useWrite } from "@/lib/database/useWrite"
import { hideToast } from "@/lib/feedback/toast"

import { trackPendingCapture } from "./recovery"
import { useCaptureFlow } from "./useCaptureFlow"
import { usePhotoPicker } from "./usePhotoPicker"

const MAX_IMPORT_PHOTO_COUNT = 50

/** Both resolve when the picker closes. */
export interface Capture {
  /** Opens the camera. */
  capturePage: (bookId: string) => Promise<void>
  /** Opens the photo library. */
  importPages: (bookId: string) => Promise<void>
}

export function useCapture(): Capture {
  const { write } = useWrite()
  const { takePhoto, pickPhotos } = usePhotoPicker()
  const { openPickerResult } = useCaptureFlow()

  async function startCapture(
    bookId: string,
    openPicker: (maxCount: number) => Promise<string[]>
  ): Promise<void> {
    hideToast()
    await write("capture.pick", async ({ database }) => {
      const result = await trackPendingCapture(database, bookId, () =>
        openPicker(MAX_IMPORT_PHOTO_COUNT)
      )
      // Not awaited: the reader can capture the next page during an import.
      void write("capture.open", () => openPickerResult(result))
    })
  }

  return {
    capturePage: bookId => startCapture(bookId, takePhoto),
    importPages: bookId => startCapture(bookId, pickPhotos),
  }
}
