import type { TextInputProps } from "react-native"

import type { Note } from "@/lib/database/schema"
import type { BlockKind } from "@/lib/notes/blocks"
import { getBlockWords } from "@/lib/notes/blockWords"

import { selectCaretWord } from "./editorStore"
import { useFieldStore } from "./fieldStore"
import { getWordFocus } from "./photoFocus"
import { useNoteImages } from "./queries"

/** About the line height of the blocks. */
const LINE_THICKNESS_PT = 24

/** Returns a block's handler that moves the photo to the word at the caret. */
export function useCaretTracking(note: Note, kind: BlockKind): TextInputProps["onSelectionChange"] {
  const { getState } = useFieldStore()
  const images = useNoteImages(note.id)
  return ({ nativeEvent: { selection } }) => {
    const words = getBlockWords({ ...note, images }, kind, getState()[kind].text)
    const focus = getWordFocus(images, words, selection.start, LINE_THICKNESS_PT)
    if (focus)
      selectCaretWord(kind, {
        focus,
        imageIndex: images.findIndex(({ id }) => id === focus.imageId),
      })
  }
}
