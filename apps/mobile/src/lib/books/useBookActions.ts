import { useNavigation } from "@react-navigation/native"
import Pencil from "lucide-react-native/icons/pencil"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"

import { useWrite } from "@/lib/database/useWrite"
import { confirmAction, type MenuAction } from "@/lib/feedback/dialog"
import { showToast } from "@/lib/feedback/toast"

import { deleteBook, type ShelfBook } from "./repository"

/** Returns a function that lists the Edit and Delete actions of a book's menu. */
export function useBookActions(): (book: ShelfBook) => MenuAction[] {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { write } = useWrite()

  async function confirmDeletion(book: ShelfBook): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("books.deleteQuestion", { title: book.title }),
      message:
        book.noteCount === 0
          ? t("books.deleteEmptyMessage")
          : t("books.deleteMessage", { count: book.noteCount }),
      confirmLabel: t("books.deleteBook"),
      variant: "destructive",
    })
    if (isConfirmed && (await write("books.delete", library => deleteBook(library, book.id)))) {
      showToast(t("books.deleted"))
    }
  }

  return book => [
    {
      label: t("common.edit"),
      icon: Pencil,
      onPress: () => navigation.navigate("BookForm", { bookId: book.id }),
    },
    {
      label: t("common.delete"),
      icon: Trash,
      variant: "destructive",
      onPress: () => confirmDeletion(book),
    },
  ]
}
