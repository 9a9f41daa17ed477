import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { askChoice } from "@/lib/feedback/dialog"
import { showErrorToast } from "@/lib/feedback/toast"
import { deleteUnsavedPhotos } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"

import {
  type InterruptedCapture,
  recoverInterruptedCaptures,
  recoverPickerResult,
} from "./recovery"
import { useCaptureFlow } from "./useCaptureFlow"

/** Continues, at launch, a capture or an import during which the app was killed. */
export function useCaptureRecovery(): void {
  const { t } = useTranslation()
  const library = useLibrary()
  const { openPickerResult, resumeCapture } = useCaptureFlow()

  /** Without this question, a photo that crashed the app would crash it at every launch. */
  function askToResume({ book, photos }: InterruptedCapture): Promise<"resume" | "discard" | null> {
    const count = photos.length
    return askChoice({
      title: t("capture.interrupted.title", { count, bookTitle: book.title }),
      message: t("capture.interrupted.message", { count }),
      choices: [
        { value: "resume", label: t("capture.interrupted.resume"), variant: "primary" },
        { value: "discard", label: t("capture.interrupted.discard"), variant: "destructive" },
      ],
      cancelLabel: t("capture.interrupted.later"),
    })
  }

  /** Continues with one book. The photos of any other are offered at the next launch. */
  async function recoverPhotos(): Promise<void> {
    const pickerResult = await recoverPickerResult(library)
    if (pickerResult) return openPickerResult(pickerResult)

    for (const capture of await recoverInterruptedCaptures(library)) {
      const choice = await askToResume(capture)
      if (choice === "resume") return resumeCapture(capture)
      if (choice === "discard") await deleteUnsavedPhotos(library.files, capture.photos)
    }
  }

  const startRecovery = useEffectEvent(() => {
    recoverPhotos().catch(() => showErrorToast(t("capture.recoveryFailed")))
  })
  useEffect(() => startRecovery(), [])
}
