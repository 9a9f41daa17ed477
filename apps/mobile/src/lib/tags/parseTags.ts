import { normalizeTag } from "@/lib/markdown/tagSyntax"

export interface ParsedTags {
  tags: string[]
  /** Obsidian does not accept a tag that consists of digits only. */
  numericTags: string[]
}

const SEPARATOR_PATTERN = /[,，、;；#＃\r\n]/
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

export function parseTags(input: string): ParsedTags {
  const names = mergeTags(input.split(SEPARATOR_PATTERN).map(normalizeTag).filter(Boolean))
  return {
    tags: names.filter(name => !NUMERIC_TAG_PATTERN.test(name)),
    numericTags: names.filter(name => NUMERIC_TAG_PATTERN.test(name)),
  }
}

/** True once a separator follows a tag. An input method's uncommitted text never ends in one. */
export function isTagInputComplete(input: string): boolean {
  return SEPARATOR_PATTERN.test(input.slice(-1)) && normalizeTag(input) !== ""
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
