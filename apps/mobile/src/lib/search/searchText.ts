import type { Note } from "@/lib/database/schema"
import { getTagKey } from "@/lib/tags/parseTags"

export const SEARCHED_COLUMNS = ["excerptText", "thoughtText", "tags"] as const

/** Characters that readers type in another form, and that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "–": "-",
  "—": "-",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  ς: "σ",
}
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g")
/** A space, or an invisible character of pasted text, such as a soft hyphen or a direction mark. */
const TERM_SEPARATOR_PATTERN = /[ \p{Cf}]/u

/**
 * Folds letter case, accents, character width, quote style and white space. The result is stored
 * in `notes.searchText`, so a change here must recompute that column.
 */
export function normalizeForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character])
    .replace(/\s/g, " ")
}

/** A note matches a query if it, or its book, contains every term. */
export function getSearchTerms(query: string): string[] {
  return [...new Set(normalizeForSearch(query).split(TERM_SEPARATOR_PATTERN))].filter(
    term => term !== ""
  )
}

/** Normalized text has no line break, so this line occurs only in a note that has `tag`. */
export function getTagLine(tag: string): string {
  return `\n${getTagKey(tag)}\n`
}

/** Returns the value of `notes.searchText`: the normalized text and tags, then each tag's line. */
export function getSearchText({
  excerptText = "",
  thoughtText = "",
  tags = [],
}: Partial<Pick<Note, (typeof SEARCHED_COLUMNS)[number]>>): string {
  const text = [excerptText, thoughtText, ...tags.map(tag => `#${tag}`)].join(" ")
  return normalizeForSearch(text) + tags.map(getTagLine).join("")
}
