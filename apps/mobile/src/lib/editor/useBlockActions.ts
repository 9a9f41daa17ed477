import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import { useWrite } from "@/lib/database/useWrite"
import { useLibrary } from "@/lib/library/LibraryContext"
import { type BlockKind, updateBlock } from "@/lib/notes/blocks"

import {
  applySuggestion,
  type ConflictChoice,
  dismissSuggestion,
  readBlock,
  type ReplacedBlock,
  resolveConflict,
  saveBlock,
  saveDraft,
} from "./blockEdits"
import { useFieldStore } from "./fieldStore"

/** Drafts and Save share it, because Save retries a failed draft. */
export const SAVE_TEXT_OPERATION = "editor.saveText"

export interface BlockActions {
  changeText: (text: string) => void
  saveText: () => Promise<void>
  acceptSuggestion: (suggestion: string) => Promise<void>
  rejectSuggestion: () => Promise<void>
  chooseVersion: (backupText: string, choice: ConflictChoice) => Promise<void>
  restoreBlock: (replacedBlock: ReplacedBlock) => Promise<void>
}

export function useBlockActions(kind: BlockKind): BlockActions {
  const { t } = useTranslation()
  const { database, system } = useLibrary()
  const { noteId, getState, setField } = useFieldStore()
  const { write } = useWrite()

  function storeDraft(): void {
    saveDraft(database, noteId, kind, getState()[kind].text)
  }

  function changeText(text: string): void {
    setField(kind, { text })
    void write(SAVE_TEXT_OPERATION, storeDraft, { refreshesQueries: false })
  }

  async function saveText(): Promise<void> {
    const { text } = getState()[kind]
    const isSaved = await write(SAVE_TEXT_OPERATION, () => saveBlock(database, noteId, kind, text))
    system.playHaptic(isSaved ? "success" : "error")
    if (isSaved) AccessibilityInfo.announceForAccessibility(t("editor.saved"))
  }

  /** Shows the block as `replaceText` leaves it, and offers to restore what that returns. */
  async function rewriteBlock(replaceText: () => ReplacedBlock): Promise<void> {
    await write(SAVE_TEXT_OPERATION, () => {
      // The write of the last keystroke can have failed.
      storeDraft()
      const replacedBlock = replaceText()
      const { draft, text } = readBlock(database, noteId, kind)
      if ((draft ?? text) !== getState()[kind].text) setField(kind, { text, replacedBlock })
    })
  }

  async function rejectSuggestion(): Promise<void> {
    await write(SAVE_TEXT_OPERATION, () => dismissSuggestion(database, noteId, kind))
  }

  async function restoreBlock(replacedBlock: ReplacedBlock): Promise<void> {
    await write(SAVE_TEXT_OPERATION, () => {
      updateBlock(database, noteId, kind, replacedBlock)
      setField(kind, { text: replacedBlock.draft ?? replacedBlock.text })
    })
  }

  return {
    changeText,
    saveText,
    acceptSuggestion: suggestion =>
      rewriteBlock(() => applySuggestion(database, noteId, kind, suggestion)),
    rejectSuggestion,
    chooseVersion: (backupText, choice) =>
      rewriteBlock(() => resolveConflict(database, noteId, kind, backupText, choice)),
    restoreBlock,
  }
}
