import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { getBook } from "@/lib/books/repository"
import { askChoice } from "@/lib/feedback/dialog"
import { showErrorToast } from "@/lib/feedback/toast"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"

import { type PickerResult, recoverPickerResult } from "./pendingPicker"
import { recoverUnsavedPhotos, retargetPhotos } from "./recovery"
import { useImport } from "./useImport"
import { useOpenPages } from "./useOpenPages"

/** Continues, at launch, with the photos that an earlier launch did not save. */
export function useCaptureRecovery(): void {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const openPages = useOpenPages()
  const { runImport } = useImport()

  async function resumePhotos({ request, photos }: PickerResult): Promise<void> {
    const { purpose, bookId, bookDraft } = request
    if (purpose === "cover") {
      return navigation.navigate("BookForm", { bookId, bookDraft, coverPhotos: photos })
    }
    const targetedPhotos = await retargetPhotos(library, photos)
    if (targetedPhotos[0].purpose === "page") return openPages(targetedPhotos)
    navigation.navigate("NoteEditor", { noteId: targetedPhotos[0].noteId })
    await runImport(targetedPhotos)
  }

  /** Without this question, a photo that crashed the app would crash it at every launch. */
  function askToResume(photos: UnsavedPhoto[]): Promise<"resume" | "discard" | null> {
    const [{ purpose, bookId }] = photos
    const count = photos.length
    const book = getBook(library.database, bookId)
    return askChoice({
      title: book
        ? t("capture.unsaved.title", { count, bookTitle: book.title })
        : t("capture.unsaved.newBookTitle"),
      message: t(`capture.unsaved.${purpose}`, { count }),
      choices: [
        { value: "resume", label: t("capture.unsaved.resume"), variant: "primary" },
        { value: "discard", label: t("capture.unsaved.discard"), variant: "destructive" },
      ],
      cancelLabel: t("capture.unsaved.later"),
    })
  }

  /** Continues with one target. The photos of any other are offered at the next launch. */
  async function recoverPhotos(): Promise<void> {
    const result = await recoverPickerResult(library)
    if (result && (result.photos.length > 0 || result.request.bookDraft))
      return resumePhotos(result)

    for (const photos of await recoverUnsavedPhotos(library)) {
      const choice = await askToResume(photos)
      if (choice === "resume") return resumePhotos({ request: photos[0], photos })
      if (choice === "discard") await deleteUnsavedPhotos(library.files, photos)
    }
  }

  const startRecovery = useEffectEvent(() => {
    recoverPhotos().catch((error: unknown) => {
      library.errorLog.recordError("capture.recover", error)
      showErrorToast(t("capture.recoveryFailed"))
    })
  })
  useEffect(() => startRecovery(), [])
}
