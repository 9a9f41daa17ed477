import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"

import { recoverPendingCapture } from "./pendingCapture"
import { useCapture } from "./useCapture"

/** Continues, at launch, a capture that Android interrupted by killing the app. */
export function usePendingCapture(): void {
  const { t } = useTranslation()
  const library = useLibrary()
  const { openPhotos } = useCapture()

  const resumeCapture = useEffectEvent(async () => {
    try {
      const capture = await recoverPendingCapture(library)
      if (capture) await openPhotos(capture.bookId, capture.photoUris)
    } catch {
      showErrorToast(t("capture.recoveryFailed"))
    }
  })

  useEffect(() => {
    void resumeCapture()
  }, [])
}
