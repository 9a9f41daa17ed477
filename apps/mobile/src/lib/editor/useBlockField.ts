import { useState } from "react"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"

import type { Note } from "@/lib/database/schema"
import { useLibrary } from "@/lib/library/LibraryContext"
import { type BlockKind, getBlock, type NoteBlock, updateBlock } from "@/lib/notes/blocks"

import {
  applySuggestion,
  dismissSuggestion,
  type ReplacedBlock,
  saveBlock,
  saveDraft,
} from "./blockEdits"
import type { EditorFields } from "./editorForm"
import { useStoredText } from "./useStoredText"
import { useSynchronousWrite } from "./useSynchronousWrite"

/** "blank" is an empty block that the reader has never saved. */
export type SaveState = "blank" | "unsaved" | "saved"

export interface BlockField {
  text: string
  saveState: SaveState
  changeText: (text: string) => void
  saveText: () => void
  acceptSuggestion: () => void
  rejectSuggestion: () => void
  /** Available from `acceptSuggestion` until the next keystroke. */
  undoReplacement: (() => void) | null
}

function getSaveState(fieldText: string, block: NoteBlock): SaveState {
  if (fieldText !== block.text) return "unsaved"
  return block.text === "" && block.savedAt === null ? "blank" : "saved"
}

/** Connects one block's form field to its columns. */
export function useBlockField(note: Note, kind: BlockKind): BlockField {
  const { t } = useTranslation()
  const { system } = useLibrary()
  const { getValues, setValue } = useFormContext<EditorFields>()
  const { field } = useController<EditorFields>({ name: kind })
  const tryWrite = useSynchronousWrite()
  const tryWriteDraft = useSynchronousWrite({ refreshesQueries: false })
  const [replacedBlock, setReplacedBlock] = useState<ReplacedBlock | null>(null)
  const block = getBlock(note, kind)
  useStoredText(kind, block.text)

  function changeText(text: string): void {
    field.onChange(text)
    setReplacedBlock(null)
    tryWriteDraft(database => saveDraft(database, note.id, kind, text))
  }

  function saveText(): void {
    const isSaved = tryWrite(database => saveBlock(database, note.id, kind, getValues(kind)))
    system.playHaptic(isSaved ? "success" : "error")
    if (isSaved) AccessibilityInfo.announceForAccessibility(t("editor.saved"))
  }

  function acceptSuggestion(): void {
    const { suggestion } = block
    if (suggestion === null) return
    tryWrite(database => {
      setReplacedBlock(applySuggestion(database, note.id, kind, suggestion))
      setValue(kind, suggestion)
    })
  }

  function restoreBlock(previousBlock: ReplacedBlock): void {
    tryWrite(database => {
      updateBlock(database, note.id, kind, previousBlock)
      setValue(kind, previousBlock.draft ?? previousBlock.text)
      setReplacedBlock(null)
    })
  }

  return {
    text: field.value,
    saveState: getSaveState(field.value, block),
    changeText,
    saveText,
    acceptSuggestion,
    rejectSuggestion: () => tryWrite(database => dismissSuggestion(database, note.id, kind)),
    undoReplacement: replacedBlock && (() => restoreBlock(replacedBlock)),
  }
}
