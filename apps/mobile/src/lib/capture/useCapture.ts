import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { hideToast, showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"

import { trackPendingCapture } from "./recovery"
import { useCaptureFlow } from "./useCaptureFlow"
import { usePhotoPicker } from "./usePhotoPicker"

const MAX_IMPORT_PHOTO_COUNT = 50

export interface Capture {
  /** Opens the camera. */
  capturePage: (bookId: string) => void
  /** Opens the photo library. */
  importPages: (bookId: string) => void
}

export function useCapture(): Capture {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const { takePhoto, pickPhotos } = usePhotoPicker()
  const { openPickerResult } = useCaptureFlow()
  const isPickerOpenRef = useRef(false)

  function startCapture(bookId: string, openPicker: (maxCount: number) => Promise<string[]>): void {
    if (isPickerOpenRef.current) return
    isPickerOpenRef.current = true
    hideToast()
    trackPendingCapture(database, bookId, () => openPicker(MAX_IMPORT_PHOTO_COUNT))
      .finally(() => {
        isPickerOpenRef.current = false
      })
      .then(openPickerResult)
      .catch(() => showErrorToast(t("common.writeFailed")))
  }

  return {
    capturePage: bookId => startCapture(bookId, takePhoto),
    importPages: bookId => startCapture(bookId, pickPhotos),
  }
}
