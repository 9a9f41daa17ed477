import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import { useTranslation } from "react-i18next"

import { trackPendingCapture } from "@/lib/capture/recovery"
import { usePhotoPicker } from "@/lib/capture/usePhotoPicker"
import { MAX_IMAGES_PER_NOTE, type NoteImage } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { confirmAction, showMenu } from "@/lib/feedback/dialog"
import { showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNote } from "@/lib/notes/repository"

import { selectImage } from "./editorStore"
import { addNoteImages, type RejectedPhotoCounts, removeNoteImage } from "./noteImages"

export interface ImageActions {
  addImages: () => Promise<void>
  removeImage: (image: NoteImage) => Promise<void>
  isAdding: boolean
}

export function useImageActions(noteId: string, imageCount: number): ImageActions {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const { takePhoto, pickPhotos } = usePhotoPicker()
  const { write } = useWrite()
  const { write: writeAddition, isWriting: isAdding } = useWrite()

  function showLimitMessage(): void {
    showErrorToast(t("editor.photos.limit", { maxCount: MAX_IMAGES_PER_NOTE }))
  }

  function reportRejectedPhotos({ unreadableCount, overLimitCount }: RejectedPhotoCounts): void {
    if (overLimitCount > 0) showLimitMessage()
    if (unreadableCount > 0) {
      showErrorToast(t("editor.photos.unreadable", { count: unreadableCount }))
    }
  }

  async function addImages(): Promise<void> {
    const freeCount = MAX_IMAGES_PER_NOTE - imageCount
    if (freeCount <= 0) return showLimitMessage()

    const source = await showMenu({
      title: t("editor.photos.add"),
      choices: [
        { value: "camera", label: t("editor.photos.takePhoto"), icon: Camera },
        { value: "library", label: t("editor.photos.fromLibrary"), icon: Images },
      ],
    })
    const note = getNote(database, noteId)
    if (source === null || !note) return
    // If Android kills the app during the picker, its photos return as new pages of the book.
    const { pickerUris } = await trackPendingCapture(database, note.bookId, () =>
      source === "camera" ? takePhoto(freeCount) : pickPhotos(freeCount)
    )
    if (pickerUris.length === 0) return
    await writeAddition("editor.addImages", async library => {
      reportRejectedPhotos(await addNoteImages(library, noteId, pickerUris))
      selectImage(imageCount)
    })
  }

  async function removeImage(image: NoteImage): Promise<void> {
    const hasSuccessor = image.order === 0 && imageCount > 1
    const isConfirmed = await confirmAction({
      title: t("editor.photos.removeTitle"),
      message: t(hasSuccessor ? "editor.photos.removeFirstMessage" : "editor.photos.removeMessage"),
      confirmLabel: t("editor.photos.remove"),
      variant: "destructive",
    })
    if (isConfirmed)
      await write("editor.removeImage", library => removeNoteImage(library, image.id))
  }

  return { addImages, removeImage, isAdding }
}
