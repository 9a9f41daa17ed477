import { StackActions, useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNextPage, type NotePage } from "@/lib/mask/pageField"
import type { ImageFile } from "@/services/imageProcessor"

import { deleteTemporaryFiles, preparePhoto } from "./preparePhoto"
import { useCapture } from "./useCapture"

interface PreparedPage {
  photo: ImageFile
  initialPage: NotePage
}

interface CaptureSession {
  photoIndex: number
  /** Null while the current photo is being prepared. */
  preparedPage: PreparedPage | null
  /** Opens the next photo, or Book Detail after the last. `noteId` is null for a skipped photo. */
  finishPhoto: (noteId: string | null) => void
}

/** Steps through a picker's photos, and deletes their temporary files. */
export function useCaptureSession(bookId: string, photoUris: string[]): CaptureSession {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const { capturePage } = useCapture()
  const [photoIndex, setPhotoIndex] = useState(0)
  const [preparedPage, setPreparedPage] = useState<PreparedPage | null>(null)
  const [noteIds, setNoteIds] = useState<string[]>([])

  function showSavedNotes(savedNoteIds: string[]): void {
    navigation.dispatch(
      StackActions.popTo("BookDetail", { bookId, newNoteId: savedNoteIds.at(-1) })
    )
    const count = savedNoteIds.length
    if (count === 0) return
    const message = count === 1 ? t("capture.noteSaved") : t("capture.notesSaved", { count })
    showToast(message, { label: t("capture.nextPage"), onPress: () => capturePage(bookId) })
  }

  function finishPhoto(noteId: string | null): void {
    const savedNoteIds = noteId === null ? noteIds : [...noteIds, noteId]
    if (photoIndex === photoUris.length - 1) return showSavedNotes(savedNoteIds)
    setNoteIds(savedNoteIds)
    setPreparedPage(null)
    setPhotoIndex(photoIndex + 1)
  }

  const showPhoto = useEffectEvent((photo: ImageFile | null) => {
    if (photo) return setPreparedPage({ photo, initialPage: getNextPage(library.database, bookId) })
    finishPhoto(null)
    const position = photoIndex + 1
    showErrorToast(
      photoUris.length === 1 ? t("mask.unreadable") : t("mask.unreadableSkipped", { position })
    )
  })

  const pickerUri = photoUris[photoIndex]
  useEffect(() => {
    let isCurrent = true
    const preparation = preparePhoto(library, pickerUri).catch(() => null)
    void preparation.then(photo => isCurrent && showPhoto(photo))
    return () => {
      isCurrent = false
      void preparation.then(photo => photo && deleteTemporaryFiles(library.files, [photo.uri]))
    }
  }, [library, pickerUri])

  useEffect(() => {
    return () => void deleteTemporaryFiles(library.files, photoUris)
  }, [library, photoUris])

  return { photoIndex, preparedPage, finishPhoto }
}
