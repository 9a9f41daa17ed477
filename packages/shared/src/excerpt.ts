import type { TextRange } from "./api"
import { hasFullWidth } from "./text"

/** The print of a page, as `POST /recognize/page` returns it. */
export interface PageText<Word extends TextRange> {
  text: string
  words: readonly Word[]
  sentences: readonly TextRange[]
  /** On a partly read page, the indexes of the words that follow unread print. */
  gapIndexes?: readonly number[]
}

export interface Excerpt<Word extends TextRange> {
  text: string
  /** The selected words in order, with their offsets into the excerpt's `text`. */
  words: Word[]
  passages: TextRange[]
}

/** Consecutive selected words. Both indexes are included. */
interface WordRun {
  firstIndex: number
  lastIndex: number
}

/**
 * Quotes the words of `page` at `wordIndexes`, in any order, with the punctuation attached to them.
 * An ellipsis stands for words left out inside a sentence. Any other gap starts a new passage.
 */
export function buildExcerpt<Word extends TextRange>(
  page: PageText<Word>,
  wordIndexes: Iterable<number>
): Excerpt<Word> {
  let text = ""
  const words: Word[] = []
  const passages: TextRange[] = []
  let previousWord: Word | undefined
  for (const { firstIndex, lastIndex } of findWordRuns(wordIndexes, page.gapIndexes)) {
    const [firstWord, lastWord] = [page.words[firstIndex], page.words[lastIndex]]
    if (previousWord && isInOneSentence(page.sentences, previousWord, firstWord)) {
      text = appendEllipsis(text, page.text.charAt(firstWord.start))
    } else {
      if (previousWord) text += "\n\n"
      passages.push({ start: text.length, end: text.length })
    }
    text += getLeadingPunctuation(page, firstIndex)
    const shift = text.length - firstWord.start
    for (const word of page.words.slice(firstIndex, lastIndex + 1)) {
      words.push({ ...word, start: word.start + shift, end: word.end + shift })
    }
    text += page.text.slice(firstWord.start, lastWord.end) + getTrailingPunctuation(page, lastIndex)
    passages[passages.length - 1].end = text.length
    previousWord = lastWord
  }
  return { text, words, passages }
}

/** Sorts `wordIndexes` and groups the consecutive ones. Each of `gapIndexes` starts a run. */
export function findWordRuns(
  wordIndexes: Iterable<number>,
  gapIndexes: readonly number[] = []
): WordRun[] {
  const runs: WordRun[] = []
  for (const index of [...new Set(wordIndexes)].sort((first, second) => first - second)) {
    const run = runs.at(-1)
    if (run?.lastIndex === index - 1 && !gapIndexes.includes(index)) run.lastIndex = index
    else runs.push({ firstIndex: index, lastIndex: index })
  }
  return runs
}

function isInOneSentence(
  sentences: readonly TextRange[],
  first: TextRange,
  last: TextRange
): boolean {
  return sentences.some(({ start, end }) => start <= first.start && last.end <= end)
}

function appendEllipsis(text: string, nextCharacter: string): string {
  if (hasFullWidth(text.slice(-1) + nextCharacter)) return `${text.replace(/[，…]+$/, "")}……`
  return /(…|\. ?\. ?\.)$/.test(text) ? `${text} ` : `${text} … `
}

/** Returns the punctuation and white space between the word at `index` and the one before it. */
function getGapBefore({ text, words }: PageText<TextRange>, index: number): string {
  const gap = text.slice(words[index - 1]?.end ?? 0, words[index]?.start ?? text.length)
  if (index === 0) return `\n${gap}`
  return index === words.length ? `${gap}\n` : gap
}

function getLeadingPunctuation(page: PageText<TextRange>, index: number): string {
  const gap = getGapBefore(page, index)
  if (gap.includes("\n")) return gap.slice(gap.lastIndexOf("\n") + 1)
  // French sets a space inside its quotation marks.
  const pattern = gap.includes(" ") ? / ((?:« )?\S*)$/ : /([\p{Ps}\p{Pi}\p{Sc}].*)$/u
  return pattern.exec(gap)?.[1] ?? ""
}

function getTrailingPunctuation(page: PageText<TextRange>, index: number): string {
  const gap = getGapBefore(page, index + 1)
  if (gap.includes("\n")) return gap.slice(0, gap.indexOf("\n"))
  if (gap.includes(" ")) return /^\S*(?: [.…;:!?»]\S*(?= ))*/.exec(gap)?.[0] ?? ""
  // Without a space, a dash or a Chinese comma belongs to neither word.
  return gap.replace(/[\p{Ps}\p{Pi}\p{Sc}\p{Pd}/·].*/u, "").replace(/[，、；：.]$/, "")
}
