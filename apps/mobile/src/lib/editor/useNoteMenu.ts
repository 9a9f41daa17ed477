import { useNavigation } from "@react-navigation/native"
import Highlighter from "lucide-react-native/icons/highlighter"
import ImageMinus from "lucide-react-native/icons/image-minus"
import Maximize2 from "lucide-react-native/icons/maximize-2"
import Quote from "lucide-react-native/icons/quote"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useWrite } from "@/lib/database/useWrite"
import { confirmAction, type MenuAction, showActionMenu } from "@/lib/feedback/dialog"
import { deleteNotes } from "@/lib/notes/repository"
import { usePassageSharing } from "@/lib/sharing/usePassageSharing"
import { useSplitActions } from "@/lib/split/useSplitActions"

import { useImageIndex } from "./editorStore"
import { useNoteImages } from "./queries"
import { useImageActions } from "./useImageActions"

/** Returns a function that shows the editor's options. */
export function useNoteMenu(noteId: string): () => Promise<void> {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { write } = useWrite()
  const listSplitActions = useSplitActions(noteId)
  const sharePassage = usePassageSharing()
  const images = useNoteImages(noteId)
  const imageIndex = useImageIndex(images.length)
  const { removeImage } = useImageActions(noteId, images.length)

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("editor.delete.title"),
      message: t("editor.delete.message"),
      confirmLabel: t("common.delete"),
      variant: "destructive",
    })
    if (isConfirmed) await write("notes.delete", library => deleteNotes(library, [noteId]))
  }

  const shareAction: MenuAction = {
    label: t("sharing.action"),
    icon: Quote,
    onPress: () => sharePassage(noteId),
  }
  const photoActions: MenuAction[] = [
    {
      label: t("editor.editArea"),
      icon: Highlighter,
      onPress: () => navigation.navigate("Mask", { mode: "edit", noteId }),
    },
    {
      label: t("editor.photos.fullScreen"),
      icon: Maximize2,
      onPress: () => navigation.navigate("NotePhotos", { noteId }),
    },
    {
      label: t("editor.photos.remove"),
      icon: ImageMinus,
      onPress: () => removeImage(images[imageIndex]),
    },
  ]
  const deleteAction: MenuAction = {
    label: t("editor.delete.action"),
    icon: Trash,
    variant: "destructive",
    onPress: confirmDeletion,
  }
  const actions = images.length > 0 ? photoActions : []
  return () =>
    showActionMenu(t("editor.menuTitle"), [
      shareAction,
      ...actions,
      ...listSplitActions(),
      deleteAction,
    ])
}
