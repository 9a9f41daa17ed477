import { hasFullWidth } from "./characterClasses"

/** From an ASCII character to its full-width form. */
const FULL_WIDTH_CODE_OFFSET = 0xfee0

/** Gives punctuation the width, and spaces the rules, of the script around them. */
export function normalizeTypography(paragraph: string): string {
  const hanCount = paragraph.match(/\p{Script=Han}/gu)?.length ?? 0
  const latinWordCount = paragraph.match(/\p{Script=Latin}+/gu)?.length ?? 0
  const text = hanCount > latinWordCount ? normalizeChinese(paragraph) : normalizeEnglish(paragraph)
  return text
    .replace(/^[,;:，。、；：！？）」』》]+/, "")
    .replace(/[(（「『《]+$|(?<=[ ：，。])“$/, "")
    .replace(/ {2,}/g, " ")
    .trim()
}

function normalizeChinese(paragraph: string): string {
  const text = paragraph.replace(/ +/g, (spaces, index: number) => {
    const neighbors = paragraph.charAt(index - 1) + paragraph.charAt(index + spaces.length)
    return hasFullWidth(neighbors) || /[“”—…]/.test(neighbors) ? "" : spaces
  })
  return text
    .replace(/…+/g, "……")
    .replace(/\(([^()]*)\)/g, (match, content: string, index: number) =>
      hasFullWidth(text.charAt(index - 1) + content) ? `（${content}）` : match
    )
    .replace(/[,;:!?~]|\((?=[^()]*）)|(?<=（[^()]*)\)/g, (mark, index: number) =>
      /[()~]/.test(mark) || hasFullWidth(text.charAt(index - 1) + text.charAt(index + 1))
        ? String.fromCharCode(mark.charCodeAt(0) + FULL_WIDTH_CODE_OFFSET)
        : mark
    )
}

/** No space precedes closing punctuation, except in an ellipsis. One follows a comma between words. */
function normalizeEnglish(paragraph: string): string {
  return paragraph
    .replace(/(?<=\p{L}{2} )−(?= \p{L})/gu, "–")
    .replace(/(?<!\.) (?=[,;)]|\.(?: [^.]|$))/g, "")
    .replace(/(?<=\p{L}{2}[,;])(?=\p{Script=Latin})/gu, " ")
}

export function convertToHalfWidth(text: string): string {
  return text.replace(/[\uff01-\uff5e]/g, character => character.normalize("NFKC"))
}

export function straightenQuotes(text: string): string {
  return text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"')
}
