import { joinWrappedLines } from "@margent/shared"

import { isKnownWord } from "../../language/lexicon"

/** Joins the one or more `lineTexts` of a paragraph. */
export function joinParagraphLines(lineTexts: string[]): string {
  return lineTexts.reduce((text, nextLine) => joinWrappedLines(text, nextLine, isKnownWord))
}
