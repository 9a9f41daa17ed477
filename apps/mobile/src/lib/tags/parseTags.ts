import { hasRejectedSymbol, normalizeTag } from "@/lib/markdown/tagSyntax"

/** Obsidian accepts neither a tag of digits only, nor one with a symbol such as "+" or ".". */
export type TagProblem = "numeric" | "symbol"

export interface ParsedTags {
  tags: string[]
  /** As typed. */
  rejectedTags: { text: string; problem: TagProblem }[]
}

/** A "#" after a word of one letter, as in "C#", is part of the tag. */
const SEPARATOR_PATTERN = /[,，、;；\r\n]|(?<!(?<![\wａ-ｚ])[a-zａ-ｚ])[#＃]/i
/** Punctuation that a tag can lose without a change of meaning: quotes, brackets, a word's end. */
const OPTIONAL_PUNCTUATION_PATTERN = /["'\p{Pi}\p{Pf}\p{Ps}\p{Pe}·・。!?]|[.:&]+(?!\S)/gu
const NUMERIC_TAG_PATTERN = /^\d+$/
const MAX_SUGGESTION_COUNT = 8

/** Two tags with the same key are the same tag. */
export function getTagKey(tag: string): string {
  return tag.toLowerCase()
}

/** Concatenates the lists and keeps the first spelling of each tag. */
export function mergeTags(...tagLists: (readonly string[])[]): string[] {
  const tagsByKey = new Map<string, string>()
  for (const tag of tagLists.flat()) {
    if (!tagsByKey.has(getTagKey(tag))) tagsByKey.set(getTagKey(tag), tag)
  }
  return [...tagsByKey.values()]
}

function findTagProblem(text: string): TagProblem | null {
  const significantText = text.normalize("NFKC").replace(OPTIONAL_PUNCTUATION_PATTERN, "")
  if (hasRejectedSymbol(significantText)) return "symbol"
  return NUMERIC_TAG_PATTERN.test(normalizeTag(text)) ? "numeric" : null
}

export function parseTags(input: string): ParsedTags {
  const tags: string[] = []
  const rejectedTags: ParsedTags["rejectedTags"] = []
  for (const text of input.split(SEPARATOR_PATTERN)) {
    const problem = findTagProblem(text)
    if (problem) rejectedTags.push({ text: text.trim(), problem })
    else tags.push(normalizeTag(text))
  }
  return { tags: mergeTags(tags.filter(Boolean)), rejectedTags }
}

/** True once a separator follows a tag. An input method's uncommitted text never ends in one. */
export function isTagInputComplete(input: string): boolean {
  return input.split(SEPARATOR_PATTERN).at(-1) === "" && normalizeTag(input) !== ""
}

/** Returns the `existingTags` that contain `input` and that the note lacks, prefix matches first. */
export function suggestTags(existingTags: string[], noteTags: string[], input: string): string[] {
  const query = getTagKey(normalizeTag(input))
  const noteKeys = new Set(noteTags.map(getTagKey))
  const matches = existingTags.filter(
    tag => getTagKey(tag).includes(query) && !noteKeys.has(getTagKey(tag))
  )
  const prefixMatches = matches.filter(tag => getTagKey(tag).startsWith(query))
  return mergeTags(prefixMatches, matches).slice(0, MAX_SUGGESTION_COUNT)
}
