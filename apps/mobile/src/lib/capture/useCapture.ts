import { useNavigation } from "@react-navigation/native"
import { useRef } from "react"
import { useTranslation } from "react-i18next"

import { askChoice } from "@/lib/feedback/dialog"
import { hideToast, showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useConsentPrompt } from "@/lib/recognition/useConsentPrompt"
import { getServerUrl } from "@/lib/server/serverUrl"

import { MAX_IMPORT_PHOTO_COUNT } from "./importPhotos"
import { trackPendingCapture } from "./pendingCapture"
import { deleteTemporaryFiles } from "./preparePhoto"
import { useImport } from "./useImport"
import { usePhotoPicker } from "./usePhotoPicker"

export interface Capture {
  /** Opens the camera. */
  capturePage: (bookId: string) => void
  /** Opens the photo library. */
  importPages: (bookId: string) => void
  /** Continues with a picker's result, whose files it deletes when it is done with them. */
  openPhotos: (bookId: string, photoUris: string[]) => Promise<void>
}

export function useCapture(): Capture {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const { takePhoto, pickPhotos } = usePhotoPicker()
  const { askConsentOnce } = useConsentPrompt()
  const importWithoutReview = useImport()
  const isPickerOpenRef = useRef(false)

  async function chooseImportMode(photoCount: number): Promise<"detect" | "review" | null> {
    const canSkipReview =
      photoCount > 1 && getServerUrl(library) !== null && (await askConsentOnce())
    if (!canSkipReview) return "review"
    return askChoice({
      title: t("capture.import.title", { photoCount }),
      message: t("capture.import.message"),
      choices: [
        { value: "detect", label: t("capture.import.useDetected"), variant: "primary" },
        { value: "review", label: t("capture.import.reviewEach") },
      ],
    })
  }

  async function openPhotos(bookId: string, photoUris: string[]): Promise<void> {
    if (photoUris.length === 0) return
    const importMode = await chooseImportMode(photoUris.length)
    if (importMode === "review") {
      navigation.navigate("Mask", { mode: "capture", bookId, photoUris })
      await askConsentOnce()
    } else if (importMode === "detect") {
      navigation.navigate("BookDetail", { bookId })
      await importWithoutReview(bookId, photoUris)
    } else {
      await deleteTemporaryFiles(library.files, photoUris)
    }
  }

  function startCapture(bookId: string, openPicker: (maxCount: number) => Promise<string[]>): void {
    if (isPickerOpenRef.current) return
    isPickerOpenRef.current = true
    hideToast()
    trackPendingCapture(library.database, bookId, () => openPicker(MAX_IMPORT_PHOTO_COUNT))
      .finally(() => {
        isPickerOpenRef.current = false
      })
      .then(photoUris => openPhotos(bookId, photoUris))
      .catch(() => showErrorToast(t("common.writeFailed")))
  }

  return {
    capturePage: bookId => startCapture(bookId, takePhoto),
    importPages: bookId => startCapture(bookId, pickPhotos),
    openPhotos,
  }
}
