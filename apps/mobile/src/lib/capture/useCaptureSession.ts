import { StackActions, useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNextPage, type NotePage } from "@/lib/mask/pageField"
import type { ImageFile } from "@/services/imageProcessor"

import { preparePhoto } from "./preparePhoto"
import { useCapture } from "./useCapture"

interface PreparedPage {
  photo: ImageFile
  initialPage: NotePage
}

type PhotoOutcome = "saved" | "skipped"

interface CaptureSession {
  photoIndex: number
  /** Null while the current photo is being prepared. */
  preparedPage: PreparedPage | null
  /** Opens the next photo, or Book Detail after the last. */
  finishPhoto: (outcome: PhotoOutcome) => void
  /** Deletes the photos that are not finished. */
  discardPhotos: () => void
}

/** Iterates over the photos of one book. Each stays recoverable until it is finished or discarded. */
export function useCaptureSession(photos: UnsavedPhoto[]): CaptureSession {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const { capturePage } = useCapture()
  const [photoIndex, setPhotoIndex] = useState(0)
  const [preparedPage, setPreparedPage] = useState<PreparedPage | null>(null)
  const [noteIds, setNoteIds] = useState<string[]>([])
  const { bookId, noteId, uri } = photos[photoIndex]

  function showSavedNotes(savedNoteIds: string[]): void {
    navigation.dispatch(
      StackActions.popTo("BookDetail", { bookId, newNoteId: savedNoteIds.at(-1) })
    )
    const count = savedNoteIds.length
    if (count === 0) return
    const message = count === 1 ? t("capture.noteSaved") : t("capture.notesSaved", { count })
    showToast(message, { label: t("capture.nextPage"), onPress: () => capturePage(bookId) })
  }

  function finishPhoto(outcome: PhotoOutcome): void {
    void deleteUnsavedPhotos(library.files, [photos[photoIndex]])
    const savedNoteIds = outcome === "saved" ? [...noteIds, noteId] : noteIds
    if (photoIndex === photos.length - 1) return showSavedNotes(savedNoteIds)
    setNoteIds(savedNoteIds)
    setPreparedPage(null)
    setPhotoIndex(photoIndex + 1)
  }

  function discardPhotos(): void {
    void deleteUnsavedPhotos(library.files, photos)
  }

  const showPhoto = useEffectEvent((photo: ImageFile | null) => {
    if (photo) return setPreparedPage({ photo, initialPage: getNextPage(library.database, bookId) })
    finishPhoto("skipped")
    const position = photoIndex + 1
    showErrorToast(
      photos.length === 1 ? t("mask.unreadable") : t("mask.unreadableSkipped", { position })
    )
  })

  useEffect(() => {
    let isCurrent = true
    const preparation = preparePhoto(library, uri).catch(() => null)
    void preparation.then(photo => isCurrent && showPhoto(photo))
    return () => {
      isCurrent = false
      void preparation.then(photo => photo && deleteTemporaryFiles(library.files, [photo.uri]))
    }
  }, [library, uri])

  return { photoIndex, preparedPage, finishPhoto, discardPhotos }
}
