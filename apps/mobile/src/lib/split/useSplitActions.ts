import Split from "lucide-react-native/icons/split"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useTranslation } from "react-i18next"

import type { MenuAction } from "@/lib/feedback/dialog"
import { showErrorToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getNotesWithImages } from "@/lib/notes/images"
import { findUndoableRearrangement } from "@/lib/notes/undo"
import { useRearrangement } from "@/lib/notes/useRearrangement"

import { applySplit, getSplitRefusal } from "./rearrangements"

/** Returns a function that lists Split, and the undo of the note's latest merge or split. */
export function useSplitActions(noteId: string): () => MenuAction[] {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const { writeWithUndo, undoChange } = useRearrangement()

  async function splitPassages(): Promise<void> {
    const note = getNotesWithImages(database, [noteId]).at(0)
    if (!note) return
    const refusal = getSplitRefusal(database, note)
    if (refusal) return showErrorToast(t(`notes.split.${refusal}`))
    await writeWithUndo("notes.split", library => applySplit(library, noteId))
  }

  return () => {
    const splitAction = { label: t("notes.split.action"), icon: Split, onPress: splitPassages }
    const rearrangement = findUndoableRearrangement(database, noteId)
    if (!rearrangement) return [splitAction]

    const label = t(`notes.${rearrangement.kind}.undo`)
    return [splitAction, { label, icon: Undo2, onPress: () => undoChange(rearrangement) }]
  }
}
