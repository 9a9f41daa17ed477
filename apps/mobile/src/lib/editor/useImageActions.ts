import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import { useTranslation } from "react-i18next"

import { useImport } from "@/lib/capture/useImport"
import { usePhotoPicker } from "@/lib/capture/usePhotoPicker"
import { MAX_IMAGES_PER_NOTE, type NoteImage } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { confirmAction, showMenu } from "@/lib/feedback/dialog"
import { showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNote } from "@/lib/notes/repository"

import { selectImage } from "./editorStore"
import { removeNoteImage } from "./noteImages"

export interface ImageActions {
  addImages: () => Promise<void>
  removeImage: (image: NoteImage) => Promise<void>
  isAdding: boolean
}

export function useImageActions(noteId: string, imageCount: number): ImageActions {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const pickPhotos = usePhotoPicker()
  const { write } = useWrite()
  const { runImport, isImporting: isAdding } = useImport()

  async function addImages(): Promise<void> {
    const freeCount = MAX_IMAGES_PER_NOTE - imageCount
    if (freeCount <= 0) {
      return showErrorToast(t("editor.photos.limit", { maxCount: MAX_IMAGES_PER_NOTE }))
    }

    const source = await showMenu({
      title: t("editor.photos.add"),
      choices: [
        { value: "camera", label: t("editor.photos.takePhoto"), icon: Camera },
        { value: "library", label: t("editor.photos.fromLibrary"), icon: Images },
      ],
    })
    const note = getNote(database, noteId)
    if (source === null || !note) return
    const request = { purpose: "addition", bookId: note.bookId, noteId } as const
    const savedCount = await runImport(await pickPhotos(source, request, freeCount))
    if (savedCount > 0) selectImage(imageCount)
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
