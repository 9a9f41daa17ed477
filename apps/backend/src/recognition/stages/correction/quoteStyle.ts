import { joinCharacters } from "../../language/characterClasses"
import type { RecognizedCharacter } from "../../language/ctc"
import { isGermanText } from "../../language/foreignText"
import { straightenQuotes } from "../../language/typography"
import type { PrintedLine } from "../page"

/** Makes all quotation marks and apostrophes of `lines` curly or straight, as they are printed. */
export function unifyQuoteStyle(lines: readonly PrintedLine[]): PrintedLine[] {
  const styles = lines.map(line => line.quoteStyle)
  if (styles.includes("straight") && !styles.includes("curly")) {
    return lines.map(line => ({ ...line, characters: line.characters.map(straightenQuote) }))
  }
  const isGerman = isGermanText(lines.map(line => joinCharacters(line.characters)).join(" "))
  return lines.map(line => {
    const characters = curlQuotes(line.characters)
    return { ...line, characters: isGerman ? characters.map(closeGermanQuote) : characters }
  })
}

/** The serif of a T can look like an opening mark, so one that no recognizer read must be closed. */
export function removeUnclosedQuotes(lines: readonly PrintedLine[]): PrintedLine[] {
  const texts = lines.map(line => joinCharacters(line.characters))
  return lines.map((line, lineIndex) => ({
    ...line,
    characters: line.characters.filter((character, index) => {
      if (!character.isInkOnly) return true
      const rest = [joinCharacters(line.characters.slice(index + 1)), ...texts.slice(lineIndex + 1)]
      return /^[^‘]*['’](?!\p{L})/u.test(rest.join(" "))
    }),
  }))
}

function closeGermanQuote(character: RecognizedCharacter): RecognizedCharacter {
  return character.text === "”" ? { ...character, text: "“" } : character
}

function straightenQuote(character: RecognizedCharacter): RecognizedCharacter {
  return { ...character, text: straightenQuotes(character.text) }
}

function curlQuotes(characters: RecognizedCharacter[]): RecognizedCharacter[] {
  let textBefore = ""
  return characters.map((character, index) => {
    let { text } = character
    if (/['"]/.test(text)) {
      const marks = text === "'" ? "‘’" : "“”"
      text = marks[isOpening(textBefore, characters[index + 1]?.text ?? " ", marks) ? 0 : 1]
    }
    textBefore += text
    return { ...character, text }
  })
}

/** Chinese has no spaces to tell, so there the marks alternate. */
function isOpening(textBefore: string, nextText: string, [opening, closing]: string): boolean {
  if (/[\s,.;:，。、；：]/.test(nextText)) return false
  if (/(^|[\s\p{Ps}\p{Pd}‘“：])$/u.test(textBefore)) return true
  return (
    /[\p{Script=Han}，]$/u.test(textBefore) &&
    textBefore.lastIndexOf(opening) <= textBefore.lastIndexOf(closing)
  )
}
