import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import type { Note } from "@/lib/database/schema"
import { askChoice } from "@/lib/feedback/dialog"
import { showErrorToast } from "@/lib/feedback/toast"
import type { BlockKind } from "@/lib/notes/blocks"

import { discardDraft, saveBlock } from "./blockEdits"
import { type EditorFields, getUnsavedBlocks, hasUnsavedText } from "./editorForm"
import { useDetailCommits } from "./useDetailCommits"
import { useSynchronousWrite } from "./useSynchronousWrite"

function getUnsavedSubject(unsavedBlocks: BlockKind[]): BlockKind | "both" | "details" {
  if (unsavedBlocks.length === 0) return "details"
  return unsavedBlocks.length === 1 ? unsavedBlocks[0] : "both"
}

/**
 * Asks Save, Discard or Cancel before any navigation removes the screen. For a switch to another
 * note, it returns the same check, which resolves to true if the reader can leave.
 */
export function useLeaveGuard(note: Note): () => Promise<boolean> {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { control, getValues, getFieldState } = useFormContext<EditorFields>()
  const [excerpt, thought, page, tagInput] = useWatch({
    control,
    name: ["excerpt", "thought", "page", "tagInput"],
  })
  const { commitDetails } = useDetailCommits(note)
  const tryWrite = useSynchronousWrite()

  async function askToSave(unsavedBlocks: BlockKind[]): Promise<boolean> {
    const choice = await askChoice({
      title: t("editor.unsaved.title"),
      message: t(`editor.unsaved.${getUnsavedSubject(unsavedBlocks)}`),
      choices: [
        { value: "save", label: t("common.save"), variant: "primary" },
        { value: "discard", label: t("common.discard"), variant: "destructive" },
      ],
    })
    if (choice === null) return false
    if (choice === "discard") {
      // If this write fails, the drafts are restored later. The reader can leave in either case.
      tryWrite(database => unsavedBlocks.forEach(kind => discardDraft(database, note.id, kind)))
      return true
    }
    const areBlocksSaved = tryWrite(database =>
      unsavedBlocks.forEach(kind => saveBlock(database, note.id, kind, getValues(kind)))
    )
    return areBlocksSaved && commitDetails()
  }

  /** A field's own error message disappears with the screen. */
  function reportInvalidDetails(): void {
    if (getFieldState("page").invalid) showErrorToast(t("editor.page.notChanged"))
    else if (getFieldState("tagInput").invalid) showErrorToast(t("editor.tags.numeric"))
  }

  async function confirmLeave(): Promise<boolean> {
    const unsavedBlocks = getUnsavedBlocks(getValues(), note)
    const isAllStored = commitDetails() && unsavedBlocks.length === 0
    const canLeave = isAllStored || (await askToSave(unsavedBlocks))
    if (canLeave) reportInvalidDetails()
    return canLeave
  }

  usePreventRemove(hasUnsavedText({ excerpt, thought, page, tagInput }, note), async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action)
  })

  return confirmLeave
}
