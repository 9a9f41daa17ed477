import { joinWrappedLines } from "@margent/shared"

import { isForeignText } from "../../language/foreignText"
import { isKnownWord } from "../../language/lexicon"

/** Joins the one or more `lineTexts` of a paragraph. */
export function joinParagraphLines(lineTexts: string[]): string {
  const lexicon = isForeignText(lineTexts.join(" ")) ? undefined : isKnownWord
  return lineTexts.reduce((text, nextLine) => joinWrappedLines(text, nextLine, lexicon))
}
