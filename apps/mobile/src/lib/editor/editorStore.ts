import { create } from "zustand"

import type { BlockKind } from "@/lib/notes/blocks"

import type { FieldName } from "./editorText"
import type { WordFocus } from "./photoFocus"

interface CaretWord {
  focus: WordFocus
  imageIndex: number
}

/** What the editor shows. The texts of its fields are in `FieldStore`. */
interface EditorState {
  focusedField: FieldName | null
  /** The photo shows that of the focused block. */
  caretWords: Partial<Record<FieldName, CaretWord>>
  /** Shared with the full-screen photo. */
  imageIndex: number
  isPreviewVisible: boolean
}

export const useEditorStore = create<EditorState>(() => ({
  focusedField: null,
  caretWords: {},
  imageIndex: 0,
  isPreviewVisible: false,
}))

/** A merged note has its words in several photos. */
function showCaretImage(): void {
  const { focusedField, caretWords } = useEditorStore.getState()
  const caretWord = focusedField && caretWords[focusedField]
  if (caretWord) selectImage(caretWord.imageIndex)
}

export function focusField(focusedField: FieldName): void {
  useEditorStore.setState({ focusedField })
  showCaretImage()
}

/** Ignores a blur event that arrives after the next field's focus event. */
export function blurField(field: FieldName): void {
  const { focusedField } = useEditorStore.getState()
  if (focusedField === field) useEditorStore.setState({ focusedField: null })
}

/** An input can report its caret before its focus, and also without any. */
export function selectCaretWord(kind: BlockKind, caretWord: CaretWord): void {
  useEditorStore.setState(state => ({ caretWords: { ...state.caretWords, [kind]: caretWord } }))
  showCaretImage()
}

export function selectImage(imageIndex: number): void {
  useEditorStore.setState({ imageIndex })
}

/** Returns the index of the visible image, which remains valid after the last one is removed. */
export function useImageIndex(imageCount: number): number {
  return useEditorStore(state => Math.min(state.imageIndex, imageCount - 1))
}

export function togglePreview(): void {
  useEditorStore.setState(state => ({ isPreviewVisible: !state.isPreviewVisible }))
}

/** Keeps the preview open, so that the reader can page through rendered notes. */
export function resetEditorForNextNote(): void {
  const { isPreviewVisible } = useEditorStore.getState()
  useEditorStore.setState({ ...useEditorStore.getInitialState(), isPreviewVisible })
}

export function resetEditor(): void {
  useEditorStore.setState(useEditorStore.getInitialState())
}
