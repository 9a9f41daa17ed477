import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { askChoice } from "@/lib/feedback/dialog"
import { showToast } from "@/lib/feedback/toast"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useConsent } from "@/lib/recognition/useConsent"
import { getServerUrl } from "@/lib/server/serverUrl"

import { useImport } from "./useImport"

/** Returns a function that opens one or more pages of a book on the Mask screen, or imports them. */
export function useOpenPages(): (photos: UnsavedPhoto[]) => Promise<void> {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const { askConsentOnce } = useConsent()
  const { runImport } = useImport()

  function askImportMode(photoCount: number): Promise<"detect" | "review" | "discard" | null> {
    return askChoice({
      title: t("capture.import.title", { photoCount }),
      message: t("capture.import.message"),
      choices: [
        { value: "detect", label: t("capture.import.useDetected"), variant: "primary" },
        { value: "review", label: t("capture.import.reviewEach") },
      ],
      cancelLabel: t("capture.unsaved.discard"),
      cancelValue: "discard",
    })
  }

  function reviewPages(photos: UnsavedPhoto[]): void {
    navigation.navigate("Mask", { mode: "capture", photos })
  }

  async function importPages(photos: UnsavedPhoto[]): Promise<void> {
    navigation.navigate("BookDetail", { bookId: photos[0].bookId })
    const count = await runImport(photos)
    if (count > 0) showToast(t("capture.notesSaved", { count }))
  }

  return async photos => {
    if (photos.length === 1 || getServerUrl(library) === null) {
      reviewPages(photos)
      await askConsentOnce()
      return
    }
    const importMode = (await askConsentOnce()) ? await askImportMode(photos.length) : "review"
    if (importMode === "review") reviewPages(photos)
    if (importMode === "detect") await importPages(photos)
    if (importMode === "discard") await deleteUnsavedPhotos(library.files, photos)
  }
}
