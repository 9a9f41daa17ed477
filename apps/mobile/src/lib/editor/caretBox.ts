import type { DetectedBox } from "@margent/shared"

/** In characters. Text of this length rarely occurs twice in the marked passages of one page. */
const CONTEXT_LENGTH = 8

/** An excerpt differs from its boxes in spaces and in the hyphens at line ends. */
function removeSeparators(text: string): string {
  return text.replace(/[\s-]/g, "")
}

/**
 * Returns the index of the box that holds the text beside the caret, or null if that text occurs in
 * no box or more than once. `boxes` are in reading order.
 */
export function findCaretBoxIndex(
  boxes: DetectedBox[],
  excerptText: string,
  caretOffset: number
): number | null {
  const boxTexts = boxes.map(box => removeSeparators(box.text))
  const detectedText = boxTexts.join("")
  const boxIndexByOffset = boxTexts.flatMap((text, boxIndex) =>
    Array<number>(text.length).fill(boxIndex)
  )

  function findBoxIndex(context: string, characterIndex: number): number | null {
    const offset = detectedText.indexOf(context)
    const isUnique = context !== "" && offset >= 0 && offset === detectedText.lastIndexOf(context)
    return isUnique ? boxIndexByOffset[offset + characterIndex] : null
  }

  // The context ends with the caret's paragraph, because the next passage can be far away.
  const textAfter = excerptText.slice(caretOffset).split("\n")[0]
  const textBefore = excerptText.slice(0, caretOffset).split("\n").at(-1) ?? ""
  const contextAfter = removeSeparators(textAfter).slice(0, CONTEXT_LENGTH)
  const contextBefore = removeSeparators(textBefore).slice(-CONTEXT_LENGTH)
  // Typing does not change the text after the caret, so that text is tried first.
  return findBoxIndex(contextAfter, 0) ?? findBoxIndex(contextBefore, contextBefore.length - 1)
}
