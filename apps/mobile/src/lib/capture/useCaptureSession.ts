import { StackActions, useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { showToast } from "@/lib/feedback/toast"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNote } from "@/lib/notes/repository"
import { countNotesWithSiblings } from "@/lib/split/siblings"

import { useCapture } from "./useCapture"

export interface CaptureSession {
  photoIndex: number
  /** Opens the next photo, or Book Detail after the last. The current one stays unsaved. */
  openNextPhoto: () => void
  /** Deletes the current photo, which the reader has saved or skipped, and opens the next. */
  finishPhoto: () => void
  /** Deletes the current photo and those after it. */
  discardRemainingPhotos: () => void
}

/** Iterates over the pages of one book. */
export function useCaptureSession(photos: UnsavedPhoto[]): CaptureSession {
  const { t } = useTranslation()
  const { database, files } = useLibrary()
  const navigation = useNavigation()
  const { capturePage } = useCapture()
  const [photoIndex, setPhotoIndex] = useState(0)

  function showSavedNotes(): void {
    const [{ bookId }] = photos
    const noteIds = photos.map(photo => photo.noteId).filter(noteId => getNote(database, noteId))
    navigation.dispatch(StackActions.popTo("BookDetail", { bookId, newNoteId: noteIds.at(-1) }))
    const count = countNotesWithSiblings(database, noteIds)
    if (count === 0) return
    const message = count === 1 ? t("capture.noteSaved") : t("capture.notesSaved", { count })
    showToast(message, { label: t("capture.nextPage"), onPress: () => capturePage(bookId) })
  }

  function openNextPhoto(): void {
    if (photoIndex === photos.length - 1) showSavedNotes()
    else setPhotoIndex(photoIndex + 1)
  }

  return {
    photoIndex,
    openNextPhoto,
    finishPhoto() {
      void deleteUnsavedPhotos(files, [photos[photoIndex]])
      openNextPhoto()
    },
    discardRemainingPhotos: () => void deleteUnsavedPhotos(files, photos.slice(photoIndex)),
  }
}
