import type { TextSelection } from "../stages/page"

const CHARACTER_WIDTH_PX = 20

/** Returns the selection that square brackets enclose in the line `markup`. */
export function parseSelection(markup: string, lineIndex = 0): TextSelection {
  const characters = [...markup.replace(/[[\]]/g, "")].map((text, index) => ({
    text,
    confidence: 1,
    start: index * CHARACTER_WIDTH_PX,
    end: (index + 1) * CHARACTER_WIDTH_PX,
  }))
  return {
    lineIndex,
    characters,
    startIndex: markup.indexOf("["),
    endIndex: markup.indexOf("]") - 1,
  }
}
