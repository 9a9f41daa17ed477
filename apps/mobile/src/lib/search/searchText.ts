import { Converter } from "opencc-js/t2cn"

import type { Note } from "@/lib/database/schema"
import { getTagKey } from "@/lib/tags/parseTags"

const TEXT_COLUMNS = ["excerptText", "excerptDraft", "thoughtText", "thoughtDraft"] as const
export const SEARCHED_COLUMNS = [...TEXT_COLUMNS, "tags"] as const

/** Letters that readers type in another form, and that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  ς: "σ",
}
/** Accents, apostrophes and invisible characters. `GAP_PATTERN` matches the soft hyphen. */
const IGNORED_PATTERN = /(?!\u00ad)[\p{M}\p{Cf}'‘’ʼ]/gu
/** White space and punctuation, except the signs that readers search for, as in "C#" or "50%". */
const WORD_SEPARATOR_PATTERN = /(?![#%&*@_?![\]])[\s\p{P}]/gu
const HAN_PATTERN = /\p{Script=Han}/u

/** In folded text: a soft hyphen with its line break, repeated spaces, and spaces beside Chinese. */
export const GAP_PATTERN = /\u00ad *| (?<=[ \p{Script=Han}] ) *| +(?=\p{Script=Han})/gu

/** A phrase in double quotes, or text up to a space, an invisible character or a clause's end. */
const TERM_PATTERN = /["“„«][^"“”«»]+["”“»]|[^\s\p{Cf}"“”,，、;；：。?？!！…—()（）《》「」]+/gu

let convertToSimplified: ((text: string) => string) | undefined
const foldedByCharacter = new Map<string, string>()

function simplifyCharacter(character: string): string {
  // Created on first use, so that its dictionary does not delay the launch.
  convertToSimplified ??= Converter({ from: "tw", to: "cn" })
  // Twice, because a result can have a mapping of its own: 麼 becomes 么, and 么 becomes 幺.
  return convertToSimplified(convertToSimplified(character))
}

/** Folds letter case, accents, width and Chinese script, and turns punctuation into a space. */
export function foldCharacter(character: string): string {
  let folded = foldedByCharacter.get(character)
  if (folded === undefined) {
    const base = character.normalize("NFKD").toLowerCase().replace(IGNORED_PATTERN, "")
    const letters = HAN_PATTERN.test(base) ? simplifyCharacter(base) : LETTER_REPLACEMENTS[base]
    folded = (letters ?? base).replace(WORD_SEPARATOR_PATTERN, " ")
    foldedByCharacter.set(character, folded)
  }
  return folded
}

/** The result is stored in `notes.searchText`, so a change here must recompute that column. */
export function normalizeForSearch(text: string): string {
  return text
    .replace(/[^a-z\d ]/gu, foldCharacter)
    .replace(GAP_PATTERN, "")
    .trim()
}

/** A note matches a query if it, or its book, contains every term. */
export function getSearchTerms(query: string): string[] {
  // A query of separators alone, such as "?", is its own term.
  const terms = query.match(TERM_PATTERN) ?? [query]
  return [...new Set(terms.map(normalizeForSearch))].filter(term => term !== "")
}

/** Normalized text has no line break, so this line occurs only in a note that has `tag`. */
export function getTagLine(tag: string): string {
  return `\n${getTagKey(tag)}\n`
}

/** Returns the value of `notes.searchText`: the normalized texts and tags, then each tag's line. */
export function getSearchText(
  note: Partial<Pick<Note, (typeof SEARCHED_COLUMNS)[number]>>
): string {
  const { tags = [] } = note
  const texts = [...TEXT_COLUMNS.map(column => note[column] ?? ""), ...tags.map(tag => `#${tag}`)]
  // No term has a tab, so none matches across two texts.
  return texts.filter(Boolean).map(normalizeForSearch).join("\t") + tags.map(getTagLine).join("")
}
