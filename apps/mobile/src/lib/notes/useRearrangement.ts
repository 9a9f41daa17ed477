import { useTranslation } from "react-i18next"

import { useWrite } from "@/lib/database/useWrite"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import type { Library } from "@/lib/library/library"
import { useLibrary } from "@/lib/library/LibraryContext"

import { canUndo, type Rearrangement, undoRearrangement } from "./undo"

interface RearrangementActions {
  /** Like `write`, and then reports the result in a toast with Undo. */
  writeWithUndo: (
    operation: string,
    applyChange: (library: Library) => Rearrangement
  ) => Promise<boolean>
  undoChange: (rearrangement: Rearrangement) => Promise<void>
}

export function useRearrangement(): RearrangementActions {
  const { t } = useTranslation()
  const { database } = useLibrary()
  const { write } = useWrite()

  async function undoChange(rearrangement: Rearrangement): Promise<void> {
    if (!canUndo(database, rearrangement)) return showErrorToast(t("notes.undo.changed"))
    const isUndone = await write("notes.undo", () => undoRearrangement(database, rearrangement))
    if (isUndone) showToast(t(`notes.${rearrangement.kind}.undone`))
  }

  const writeWithUndo: RearrangementActions["writeWithUndo"] = (operation, applyChange) =>
    write(operation, library => {
      const rearrangement = applyChange(library)
      const noteCount = rearrangement.after.length
      const message =
        rearrangement.kind === "split"
          ? t("notes.split.done", { noteCount })
          : t("notes.merge.done")
      showToast(message, {
        label: t("notes.undo.action"),
        onPress: () => void undoChange(rearrangement),
      })
    })

  return { writeWithUndo, undoChange }
}
