import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { askChoice } from "@/lib/feedback/dialog"
import {
  deleteUnsavedPhotos,
  storeUnsavedPhotos,
  type UnsavedPhoto,
} from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useConsent } from "@/lib/recognition/useConsent"
import { getServerUrl } from "@/lib/server/serverUrl"

import type { InterruptedCapture, PickerResult } from "./recovery"
import { useImport } from "./useImport"

type ImportMode = "detect" | "review"

/** Both functions open the photos on the Mask screen, or import them without review. */
export interface CaptureFlow {
  openPickerResult: (result: PickerResult) => Promise<void>
  resumeCapture: (capture: InterruptedCapture) => Promise<void>
}

export function useCaptureFlow(): CaptureFlow {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const { askConsentOnce } = useConsent()
  const importWithoutReview = useImport()

  async function chooseImportMode(photoCount: number): Promise<ImportMode | null> {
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

  async function openPhotos(
    bookId: string,
    photos: UnsavedPhoto[],
    importMode: ImportMode
  ): Promise<void> {
    if (importMode === "review") {
      navigation.navigate("Mask", { mode: "capture", photos })
      await askConsentOnce()
    } else {
      navigation.navigate("BookDetail", { bookId })
      await importWithoutReview(bookId, photos)
    }
  }

  async function openPickerResult({ bookId, pickerUris }: PickerResult): Promise<void> {
    if (pickerUris.length === 0) return
    const [photos, importMode] = await Promise.all([
      storeUnsavedPhotos(library, bookId, pickerUris),
      chooseImportMode(pickerUris.length),
    ])
    if (importMode) await openPhotos(bookId, photos, importMode)
    else await deleteUnsavedPhotos(library.files, photos)
  }

  async function resumeCapture({ book, photos }: InterruptedCapture): Promise<void> {
    const importMode = await chooseImportMode(photos.length)
    if (importMode) await openPhotos(book.id, photos, importMode)
  }

  return { openPickerResult, resumeCapture }
}
