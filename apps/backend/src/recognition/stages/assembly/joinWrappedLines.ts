import { hasFullWidth } from "../../language/characterClasses"
import { isKnownWord } from "../../language/lexicon"

/** Appends the next line of a paragraph to `text`. */
export function joinWrappedLines(text: string, nextLine: string): string {
  const lastWord = text.slice(text.lastIndexOf(" ") + 1)
  const head = /(\p{Script=Latin}+)-$/u.exec(lastWord)?.[1]
  const tail = /^\p{Script=Latin}+/u.exec(nextLine)?.[0]
  if (head && tail && !isCompound(head, tail)) return text.slice(0, -1) + nextLine
  if (tail && isSplitWord(lastWord, tail)) return text + nextLine

  const isClosedDash = /.[-–—]$/.test(lastWord) || /^—\S/.test(nextLine)
  const isChinese = hasFullWidth(text.slice(-2) + nextLine.slice(0, 2))
  return isClosedDash || isChinese ? text + nextLine : `${text} ${nextLine}`
}

/** Whether `head` and `tail` are parts of a word whose faint hyphen was not read. */
function isSplitWord(head: string, tail: string): boolean {
  return (
    /^\p{Ll}/u.test(tail) && isKnownWord(head + tail) && !(isKnownWord(head) && isKnownWord(tail))
  )
}

/** Whether the hyphen between `head` and `tail` is the author's, as in "one-half". */
function isCompound(head: string, tail: string): boolean {
  if (/\p{Ll}$/u.test(head) && /^\p{Lu}/u.test(tail)) return true
  if (isKnownWord(head + tail)) return false
  return isKnownWord(head) && isKnownWord(tail)
}
