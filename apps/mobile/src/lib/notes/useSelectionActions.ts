import { useTranslation } from "react-i18next"

import { type Book, MAX_IMAGES_PER_NOTE } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { confirmAction } from "@/lib/feedback/dialog"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import { applyMerge } from "@/lib/split/rearrangements"

import { chooseSpellings } from "./chooseSpellings"
import { getMergeRefusal } from "./mergeNotes"
import { deleteNotes, moveNotes } from "./repository"
import { exitSelectionMode } from "./selection"
import { useRearrangement } from "./useRearrangement"

interface SelectionActions {
  deleteSelection: () => Promise<void>
  mergeSelection: () => Promise<void>
  moveSelection: (book: Book) => Promise<void>
}

function finishAction(message: string): void {
  exitSelectionMode()
  showToast(message)
}

export function useSelectionActions(noteIds: string[]): SelectionActions {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const { write } = useWrite()
  const { writeWithUndo } = useRearrangement()
  const count = noteIds.length

  async function deleteSelection(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("notes.delete.question", { count }),
      message: t("notes.delete.message"),
      confirmLabel: t("common.delete"),
      variant: "destructive",
    })
    if (isConfirmed && (await write("notes.delete", library => deleteNotes(library, noteIds)))) {
      finishAction(t("notes.delete.done", { count }))
    }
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
    const spellings = isConfirmed ? await chooseSpellings(database, noteIds) : null
    if (spellings === null) return
    if (await writeWithUndo("notes.merge", library => applyMerge(library, noteIds, spellings))) {
      exitSelectionMode()
    }
  }

  async function moveSelection({ id, title }: Book): Promise<void> {
    if (await write("notes.move", () => moveNotes(database, noteIds, id))) {
      finishAction(t("notes.move.done", { title }))
    }
  }

  return { deleteSelection, mergeSelection, moveSelection }
}
