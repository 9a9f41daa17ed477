import { joinCharacters } from "../../language/characterClasses"
import { normalizeTypography } from "../../language/typography"
import type { Page, TextSelection } from "../page"
import { joinParagraphLines } from "./joinParagraphLines"
import { type BreakKind, classifyBreaks } from "./lineBreaks"

/** Groups `selections`, which are in reading order, into runs of uninterrupted text. */
export function groupPassages(
  page: Pick<Page, "lines">,
  selections: readonly TextSelection[]
): TextSelection[][] {
  return splitAtBreaks(page, selections, ["passage"])
}

/** Returns the prose of `selections`, with a blank line between passages and paragraphs. */
export function assembleText(
  page: Pick<Page, "lines">,
  selections: readonly TextSelection[]
): string {
  return splitAtBreaks(page, selections, ["passage", "paragraph"])
    .map(paragraph => normalizeTypography(joinParagraphLines(getLineTexts(paragraph))))
    .join("\n\n")
}

function splitAtBreaks(
  page: Pick<Page, "lines">,
  selections: readonly TextSelection[],
  breakKinds: BreakKind[]
): TextSelection[][] {
  const groups: TextSelection[][] = []
  classifyBreaks(page, selections).forEach((breakKind, index) => {
    if (breakKinds.includes(breakKind)) groups.push([])
    groups[groups.length - 1].push(selections[index])
  })
  return groups
}

/** Returns one text per line, with the unselected punctuation inside the paragraph. */
function getLineTexts(paragraph: TextSelection[]): string[] {
  const first = paragraph[0]
  const last = paragraph[paragraph.length - 1]
  const charactersByLine = new Map(paragraph.map(part => [part.lineIndex, part.characters]))
  return [...charactersByLine].map(([lineIndex, characters]) => {
    const startIndex = lineIndex === first.lineIndex ? first.startIndex : 0
    const endIndex = lineIndex === last.lineIndex ? last.endIndex : characters.length
    return joinCharacters(characters.slice(startIndex, endIndex)).trim()
  })
}
