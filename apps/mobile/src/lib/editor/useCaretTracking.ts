import { useFormContext } from "react-hook-form"
import type { TextInputProps } from "react-native"

import { findCaretBoxIndex } from "./caretBox"
import type { EditorFields } from "./editorForm"
import { selectCaretBox } from "./editorStore"
import { useNoteImages } from "./queries"

/** Returns the excerpt field's handler that moves the photo to the printed line at the caret. */
export function useCaretTracking(noteId: string): TextInputProps["onSelectionChange"] {
  const { getValues } = useFormContext<EditorFields>()
  const boxes = useNoteImages(noteId).at(0)?.detectedBoxes ?? []
  return ({ nativeEvent: { selection } }) => {
    const boxIndex = findCaretBoxIndex(boxes, getValues("excerpt"), selection.start)
    if (boxIndex !== null) selectCaretBox(boxIndex)
  }
}
