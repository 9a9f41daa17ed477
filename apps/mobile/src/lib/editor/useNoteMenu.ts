import { useNavigation } from "@react-navigation/native"
import Highlighter from "lucide-react-native/icons/highlighter"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useWrite } from "@/lib/database/useWrite"
import { confirmAction, type MenuAction, showActionMenu } from "@/lib/feedback/dialog"
import { deleteNotes } from "@/lib/notes/repository"

/** Returns a function that shows the editor's options. */
export function useNoteMenu(noteId: string, hasPhoto: boolean): () => Promise<void> {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { write } = useWrite()

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("editor.delete.title"),
      message: t("editor.delete.message"),
      confirmLabel: t("common.delete"),
      variant: "destructive",
    })
    if (isConfirmed) await write("notes.delete", library => deleteNotes(library, [noteId]))
  }

  const editAreaAction: MenuAction = {
    label: t("editor.editArea"),
    icon: Highlighter,
    onPress: () => navigation.navigate("Mask", { mode: "edit", noteId }),
  }
  const deleteAction: MenuAction = {
    label: t("editor.delete.action"),
    icon: Trash,
    variant: "destructive",
    onPress: confirmDeletion,
  }
  const actions = hasPhoto ? [editAreaAction, deleteAction] : [deleteAction]
  return () => showActionMenu(t("editor.menuTitle"), actions)
}
