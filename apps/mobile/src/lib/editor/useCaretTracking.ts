import type { TextInputProps } from "react-native"

import { findCaretBoxIndex } from "./caretBox"
import { selectCaretBox } from "./editorStore"
import { useFieldStore } from "./fieldStore"
import { useNoteImages } from "./queries"

/** Returns the excerpt field's handler that moves the photo to the printed line at the caret. */
export function useCaretTracking(noteId: string): TextInputProps["onSelectionChange"] {
  const { getState } = useFieldStore()
  const boxes = useNoteImages(noteId).at(0)?.detectedBoxes ?? []
  return ({ nativeEvent: { selection } }) => {
    const boxIndex = findCaretBoxIndex(boxes, getState().excerpt.text, selection.start)
    if (boxIndex !== null) selectCaretBox(boxIndex)
  }
}
