import type { TextRange } from "./api"

/** Tests `word`, in any letter case, against a list of English words. */
export type IsKnownWord = (word: string) => boolean

/** Words that a hyphen nearly always follows, unless the rest is a suffix. */
const COMPOUND_HEAD_PATTERN =
  /^(self|well|half|one|two|three|(twen|thir|for|fif|six|seven|eigh|nine)ty)$/i
const SUFFIX_PATTERN = /^(ish|less|ness|self|fold|hood|way|ed|ing)(ly|ness)?$/i
/** French words that a hyphen nearly always precedes, as in "lui-même". */
const COMPOUND_TAIL_PATTERN = /^([nv]ous|mêmes?|être|là|pères?)$/
/** English words that a hyphen nearly always precedes, unless the rest is a prefix. */
const ENGLISH_TAIL_PATTERN =
  /^(based|called|century|class|colou?red|driven|eyed|fashioned|haired|known|looking|made|minded|natured|oriented|related|scale|shaped|term)$/
const PREFIX_PATTERN =
  /^(un|re|de|dis|mis|mid|pre|sub|cor|inter|over|under|out|up|down|home|hand)$/i
/** A line break beside the middle word of a phrase such as "mother-in-law". */
const HYPHENATED_PHRASE_PATTERN = /\n(and|by|in|of|the|to)-|-(and|by|of|the|to)-\n|-in-\nlaws?\b/
/** German shortens "Vorteile und Nachteile" to "Vor- und Nachteile". */
const CONJUNCTION_PATTERN = /^(und|oder|bzw|sowie)$/

const HAN_OR_KANA = "[\\p{Script=Han}\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc]"
const LETTERS = `(?:(?!${HAN_OR_KANA})[\\p{L}\\p{N}])+`
const WORD_PATTERN = new RegExp(
  `(?=[\\p{L}\\p{N}])${HAN_OR_KANA}|${LETTERS}(?:(?:['’-]|[.,](?=\\d))${LETTERS})*`,
  "gu"
)

/** Returns the words of `text` without the punctuation around them. A Han character or kana is one. */
export function findWords(text: string): TextRange[] {
  return Array.from(text.matchAll(WORD_PATTERN), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }))
}

/** Whether `line` starts with a bullet, or with the number or letter of a list item. */
export function startsWithListMarker(line: string): boolean {
  return /^([•◦▪■□●○◆◇▶★①-⑳]|[-–*] |(\d{1,2}|[a-z])[.)] |\d{1,2}[.．、](?!\d)|[一二三四五六七八九十]+、|[(（](\d{1,2}|[a-z]|[ivx]+|[一二三四五六七八九十]+)[)）])/.test(
    line
  )
}

/** Whether `text` has a Han character, kana or full-width punctuation, which take no spaces. */
export function hasFullWidth(text: string): boolean {
  return /[\p{Script=Han}\u3001-\u30ff\ufe10-\ufe4f\uff00-\uffef]/u.test(text)
}

export function isSentenceEnd(text: string): boolean {
  return /[.!?:…。！？：][\p{Pe}\p{Pf}"']*\d{0,3}$/u.test(text)
}

/** Appends the next line of a paragraph to `text`. The app has no word list to pass. */
export function joinWrappedLines(
  text: string,
  nextLine: string,
  isKnownWord?: IsKnownWord
): string {
  const lastWord = text.slice(text.lastIndexOf(" ") + 1)
  const head = /(\p{Script=Latin}+)-$/u.exec(lastWord)?.[1]
  const tail = /^\p{Script=Latin}+/u.exec(nextLine)?.[0]
  if (head && tail && CONJUNCTION_PATTERN.test(tail)) return `${text} ${nextLine}`
  const isPhrase = HYPHENATED_PHRASE_PATTERN.test(`${lastWord}\n${nextLine}`)
  if (head && tail && isPhrase && !isKnownWord?.(head + tail)) return text + nextLine
  if (head && tail && !isCompound(head, tail, isKnownWord)) return text.slice(0, -1) + nextLine
  if (tail && isKnownWord && isSplitWord(lastWord, tail, isKnownWord)) return text + nextLine

  const isClosedDash = /.[-–—]$/.test(lastWord) || /^—\S/.test(nextLine)
  const isChinese = hasFullWidth(text.slice(-2) + nextLine.slice(0, 2))
  return isClosedDash || isChinese ? text + nextLine : `${text} ${nextLine}`
}

/** Whether `head` and `tail` are parts of a word whose faint hyphen was not read. */
function isSplitWord(head: string, tail: string, isKnownWord: IsKnownWord): boolean {
  return (
    /^\p{Ll}/u.test(tail) && isKnownWord(head + tail) && !(isKnownWord(head) && isKnownWord(tail))
  )
}

/** Whether the hyphen between `head` and `tail` is the author's, as in "one-half". */
function isCompound(head: string, tail: string, isKnownWord?: IsKnownWord): boolean {
  if (/\p{Ll}$/u.test(head) && /^\p{Lu}/u.test(tail)) return true
  if (COMPOUND_TAIL_PATTERN.test(tail)) return true
  if (isKnownWord) return !isKnownWord(head + tail) && isKnownWord(head) && isKnownWord(tail)
  if (COMPOUND_HEAD_PATTERN.test(head)) return !SUFFIX_PATTERN.test(tail)
  return ENGLISH_TAIL_PATTERN.test(tail) && !PREFIX_PATTERN.test(head)
}
