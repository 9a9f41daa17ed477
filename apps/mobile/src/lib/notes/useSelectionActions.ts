import { useTranslation } from "react-i18next"

import { useLibraryMutation } from "@/lib/database/queries"
import { type Book, MAX_IMAGES_PER_NOTE } from "@/lib/database/schema"
import { confirmAction } from "@/lib/feedback/dialog"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"

import { getMergeRefusal, mergeNotes } from "./mergeNotes"
import { deleteNotes, moveNotes } from "./repository"
import { exitSelectionMode } from "./selection"

interface SelectionActions {
  deleteSelection: () => Promise<void>
  mergeSelection: () => Promise<void>
  moveSelection: (book: Book) => void
}

function finishAction(message: string): void {
  exitSelectionMode()
  showToast(message)
}

export function useSelectionActions(noteIds: string[]): SelectionActions {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const count = noteIds.length

  const deletion = useLibraryMutation(library => deleteNotes(library, noteIds), {
    onSuccess: () => finishAction(t("notes.delete.done", { count })),
  })
  const merge = useLibraryMutation(() => mergeNotes(database, noteIds), {
    onSuccess: () => finishAction(t("notes.merge.done")),
  })
  const move = useLibraryMutation((_, book: Book) => moveNotes(database, noteIds, book.id), {
    onSuccess: (_, { title }) => finishAction(t("notes.move.done", { title })),
  })

  async function deleteSelection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("notes.delete.question", { count }),
      message: t("notes.delete.message"),
      confirmLabel: t("common.delete"),
      variant: "destructive",
    })
    if (isConfirmed) deletion.mutate()
  }

  async function mergeSelection(): Promise<void> {
    const refusal = getMergeRefusal(database, noteIds)
    if (refusal) {
      showErrorToast(t(`notes.merge.${refusal}`, { limit: MAX_IMAGES_PER_NOTE }))
      return
    }
    const isConfirmed = await confirmAction({
      title: t("notes.merge.question", { noteCount: count }),
      message: t("notes.merge.message"),
      confirmLabel: t("notes.merge.action"),
    })
    if (isConfirmed) merge.mutate()
  }

  return { deleteSelection, mergeSelection, moveSelection: move.mutate }
}
