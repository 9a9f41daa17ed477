import { joinCharacters } from "../../../language/characterClasses"
import { isKnownWord } from "../../../language/lexicon"
import type { Page, PrintedLine } from "../../page"
import { getReadSpan } from "./readPrintedLines"

/** Puts each drop cap of `page` before the text of its line, if the line's start was read. */
export function joinDropCaps(
  page: Pick<Page, "lines">,
  lines: readonly PrintedLine[]
): PrintedLine[] {
  return lines.map(line => {
    const { dropCap } = page.lines[line.lineIndex]
    // The letter's edge can be read as a mark.
    const startIndex = line.characters.findIndex(({ text }) => /\p{L}/u.test(text))
    if (!dropCap || startIndex < 0 || getReadSpan(line).start > 0) return line
    const characters = line.characters.slice(startIndex)
    const [word] = joinCharacters(characters).split(/\P{L}/u)
    const isOwnWord = /[AIO]/.test(dropCap) && isKnownWord(word) && !isKnownWord(dropCap + word)
    const { start, end } = characters[0]
    const initial = [...(isOwnWord ? `${dropCap} ` : dropCap)].map(text => ({
      text,
      confidence: 1,
      start,
      end,
    }))
    return { ...line, characters: [...initial, ...characters] }
  })
}
