import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { askChoice } from "@/lib/feedback/dialog"
import { showToast } from "@/lib/feedback/toast"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useConsent } from "@/lib/recognition/useConsent"
import { getServerUrl } from "@/lib/server/serverUrl"

import { useImport } from "./useImport"

type ImportMode = "detect" | "review" | "discard"

interface CancelButton {
  cancelLabel: string
  cancelValue?: ImportMode
}

interface PageImport {
  /** Resolves to "review" without a question if there is no choice, and to null for no answer. */
  askImportMode: (photoCount: number, cancelButton: CancelButton) => Promise<ImportMode | null>
  /** `photos` are pages of one book. */
  startImport: (photos: UnsavedPhoto[], mode: ImportMode) => Promise<void>
}

export function usePageImport(): PageImport {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const { askConsentOnce } = useConsent()
  const { runImport } = useImport()

  async function reviewPages(photos: UnsavedPhoto[]): Promise<void> {
    navigation.navigate("Mask", { mode: "capture", photos })
    if (!offersDetection(photos.length)) await askConsentOnce()
  }

  async function importPages(photos: UnsavedPhoto[]): Promise<void> {
    navigation.navigate("BookDetail", { bookId: photos[0].bookId })
    const count = await runImport(photos)
    if (count > 0) showToast(t("capture.notesSaved", { count }))
  }

  function offersDetection(photoCount: number): boolean {
    return photoCount > 1 && getServerUrl(library) !== null
  }

  return {
    async askImportMode(photoCount, cancelButton) {
      if (!offersDetection(photoCount) || !(await askConsentOnce())) return "review"
      return askChoice<ImportMode>({
        title: t("capture.import.title", { photoCount }),
        message: t("capture.import.message"),
        choices: [
          { value: "detect", label: t("capture.import.useDetected"), variant: "primary" },
          { value: "review", label: t("capture.import.reviewEach") },
        ],
        ...cancelButton,
      })
    },
    async startImport(photos, mode) {
      if (mode === "review") await reviewPages(photos)
      if (mode === "detect") await importPages(photos)
      if (mode === "discard") await deleteUnsavedPhotos(library.files, photos)
    },
  }
}

/** Returns a function that opens one or more pages of a book on the Mask screen, or imports them. */
export function useOpenPages(): (photos: UnsavedPhoto[]) => Promise<void> {
  const { t } = useTranslation()
  const { askImportMode, startImport } = usePageImport()
  return async photos => {
    const cancelLabel = t("capture.unsaved.discard")
    const mode = await askImportMode(photos.length, { cancelLabel, cancelValue: "discard" })
    if (mode !== null) await startImport(photos, mode)
  }
}
