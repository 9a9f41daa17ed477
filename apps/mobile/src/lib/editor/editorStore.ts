import { create } from "zustand"

import type { BlockKind } from "@/lib/notes/blocks"

import type { FieldName } from "./editorText"

/** What the editor shows. The texts of its fields are in `FieldStore`. */
interface EditorState {
  focusedField: FieldName | null
  /** The photo shows the excerpt area or, for the thought, the whole page. */
  lastFocusedBlock: BlockKind
  /** The detected box of image 0 in which the excerpt's caret was last found. */
  caretBoxIndex: number | null
  /** Shared with the full-screen photo. */
  imageIndex: number
  isPreviewVisible: boolean
}

export const useEditorStore = create<EditorState>(() => ({
  focusedField: null,
  lastFocusedBlock: "excerpt",
  caretBoxIndex: null,
  imageIndex: 0,
  isPreviewVisible: false,
}))

export function focusField(field: FieldName): void {
  const isBlock = field === "excerpt" || field === "thought"
  useEditorStore.setState(state => ({
    focusedField: field,
    lastFocusedBlock: isBlock ? field : state.lastFocusedBlock,
  }))
}

/** Ignores a blur event that arrives after the next field's focus event. */
export function blurField(field: FieldName): void {
  const { focusedField } = useEditorStore.getState()
  if (focusedField === field) useEditorStore.setState({ focusedField: null })
}

export function selectCaretBox(caretBoxIndex: number): void {
  useEditorStore.setState({ caretBoxIndex })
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
