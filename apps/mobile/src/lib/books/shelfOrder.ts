import type { Book, Settings } from "@/lib/database/schema"

export type ShelfOrder = Settings["shelfOrder"]
type SortableBook = Pick<Book, "title" | "author">

const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}]+/u
const LEADING_ARTICLE_PATTERN = /^(?:the|an?)\s+/i
/** Such as the "[美]" before a Chinese author, or "(ed.)". */
const BRACKETED_TEXT_PATTERN = /[[(【〔].*?[\])】〕]/g
const AUTHOR_SEPARATOR_PATTERN = /[,;&、/]|\s(?:and|et al)\b/i
const NAME_SUFFIX_PATTERN = /\s(?:jr|sr|ii|iii)\.?$/i
const HAN_START_PATTERN = /^\p{Script=Han}/u

function getTitleKey(title: string): string {
  const text = title.normalize("NFKC")
  return text.replace(LEADING_PUNCTUATION_PATTERN, "").replace(LEADING_ARTICLE_PATTERN, "") || text
}

/** Returns the first author's surname, then the whole name. A Chinese name starts with its surname. */
function getAuthorKey(author: string | null): string {
  const authors = (author ?? "").normalize("NFKC").replace(BRACKETED_TEXT_PATTERN, "")
  const name = authors.split(AUTHOR_SEPARATOR_PATTERN)[0].trim().replace(NAME_SUFFIX_PATTERN, "")
  // "·" separates the parts of a transliterated name.
  const surname = name.split(HAN_START_PATTERN.test(name) ? /[·•・]/ : /\s/).at(-1)
  return `${surname} ${name}`.trim()
}

/** Orders the script of `language` first and empty keys last. Chinese sorts by pinyin. */
function createKeyComparator(language: string): (first: string, second: string) => number {
  const latinCollator = new Intl.Collator("en", { numeric: true })
  const pinyinCollator = new Intl.Collator("zh", { numeric: true })
  const getGroupIndex = (key: string): number =>
    key === "" ? 2 : Number(HAN_START_PATTERN.test(key) !== (language === "zh"))
  return (first, second) =>
    getGroupIndex(first) - getGroupIndex(second) ||
    (HAN_START_PATTERN.test(first) ? pinyinCollator : latinCollator).compare(first, second)
}

/** `books` must be in the order of `listShelfBooks`, which is "activity". */
export function sortBooks<Item extends SortableBook>(
  books: Item[],
  order: ShelfOrder,
  language: string
): Item[] {
  if (order === "activity") return books
  const compareKeys = createKeyComparator(language)
  return books
    .map(book => ({ book, title: getTitleKey(book.title), author: getAuthorKey(book.author) }))
    .sort(
      (first, second) =>
        compareKeys(first[order], second[order]) || compareKeys(first.title, second.title)
    )
    .map(({ book }) => book)
}
