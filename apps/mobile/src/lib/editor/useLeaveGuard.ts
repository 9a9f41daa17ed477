import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { useWrite } from "@/lib/database/useWrite"
import { askChoice } from "@/lib/feedback/dialog"
import { showErrorToast } from "@/lib/feedback/toast"

import { discardDraft, saveBlock } from "./blockEdits"
import { getUnsavedBlocks, getUnsavedSubject, isUnsaved, type UnsavedSubject } from "./editorText"
import { useFieldStore } from "./fieldStore"
import { SAVE_TEXT_OPERATION } from "./useBlockActions"
import { useDetailCommits } from "./useDetailCommits"

/**
 * Asks Save, Discard or Cancel before any navigation removes the screen. For a switch to another
 * note, it returns the same check, which resolves to true if the reader can leave.
 */
export function useLeaveGuard(): () => Promise<boolean> {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const store = useFieldStore()
  const hasUnsavedText = useStore(store, fields => Object.values(fields).some(isUnsaved))
  const { commitDetails } = useDetailCommits()
  const { write } = useWrite()

  async function saveFields(): Promise<boolean> {
    const fields = store.getState()
    const areBlocksSaved = await write(SAVE_TEXT_OPERATION, ({ database }) => {
      for (const kind of getUnsavedBlocks(fields)) {
        saveBlock(database, store.noteId, kind, fields[kind].text)
      }
    })
    return areBlocksSaved && !Object.values(await commitDetails()).includes("failed")
  }

  /** If the write fails, the drafts are restored later. The reader can leave in either case. */
  async function discardDrafts(): Promise<void> {
    const unsavedBlocks = getUnsavedBlocks(store.getState())
    await write("editor.discardText", ({ database }) => {
      for (const kind of unsavedBlocks) discardDraft(database, store.noteId, kind)
    })
  }

  async function askToSave(subject: UnsavedSubject): Promise<boolean> {
    const choice = await askChoice({
      title: t("editor.unsaved.title"),
      message: t(`editor.unsaved.${subject}`),
      choices: [
        { value: "save", label: t("common.save"), variant: "primary" },
        { value: "discard", label: t("common.discard"), variant: "destructive" },
      ],
    })
    if (choice === null) return false
    if (choice === "save") return saveFields()
    await discardDrafts()
    return true
  }

  /** A field's own error message disappears with the screen. */
  function reportInvalidDetails(): void {
    const { page, tagInput } = store.getState()
    if (page.error) showErrorToast(t("editor.page.notChanged"))
    else if (tagInput.error) showErrorToast(tagInput.error)
  }

  async function confirmLeave(): Promise<boolean> {
    const detailOutcomes = await commitDetails()
    const subject = getUnsavedSubject(store.getState(), detailOutcomes)
    const canLeave = subject === "none" || (await askToSave(subject))
    if (canLeave) reportInvalidDetails()
    return canLeave
  }

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action)
  })

  return confirmLeave
}
