import { convertToPlainText } from "@/lib/markdown/plainText"

import { foldCharacter, GAP_PATTERN, normalizeForSearch } from "./searchText"

/** In characters at font scale 1. Keeps the first match within two lines on a small phone. */
const MAX_CONTEXT_LENGTH = 24
/** In characters. More than three lines on a tablet. */
const MAX_SNIPPET_LENGTH = 320
const REMOVED_INDEX = -1

export interface SnippetSegment {
  text: string
  isMatch: boolean
}

/** Returns the search form of `characters`, and for each of its offsets the character's index. */
function normalizeCharacters(characters: string[]): {
  normalizedText: string
  sourceIndexes: number[]
} {
  let foldedText = ""
  const sourceIndexes: number[] = []
  characters.forEach((character, index) => {
    foldedText += foldCharacter(character)
    while (sourceIndexes.length < foldedText.length) sourceIndexes.push(index)
  })
  const normalizedText = foldedText.replace(GAP_PATTERN, (gap, offset: number) => {
    sourceIndexes.fill(REMOVED_INDEX, offset, offset + gap.length)
    return ""
  })
  return { normalizedText, sourceIndexes: sourceIndexes.filter(index => index !== REMOVED_INDEX) }
}

/** Returns the indexes of the `characters` that are part of a term. */
function findMatchedIndexes(characters: string[], terms: string[]): Set<number> {
  const { normalizedText, sourceIndexes } = normalizeCharacters(characters)
  const matchedIndexes = new Set<number>()
  for (const term of terms) {
    let offset = normalizedText.indexOf(term)
    while (offset >= 0) {
      const lastIndex = sourceIndexes[offset + term.length - 1]
      for (let index = sourceIndexes[offset]; index <= lastIndex; index++) matchedIndexes.add(index)
      offset = normalizedText.indexOf(term, offset + term.length)
    }
  }
  return matchedIndexes
}

function getSnippetStart(characters: string[], firstMatchIndex: number, fontScale: number): number {
  const earliestIndex = firstMatchIndex - Math.floor(MAX_CONTEXT_LENGTH / fontScale)
  if (earliestIndex <= 0) return 0
  const spaceOffset = characters.slice(earliestIndex, firstMatchIndex).indexOf(" ")
  return earliestIndex + spaceOffset + 1
}

/** Returns `text` on one line, from shortly before its first match, split at the matches. */
export function createSnippet(text: string, terms: string[], fontScale = 1): SnippetSegment[] {
  // A combining accent stays with its letter.
  const characters =
    text
      .replace(/\s+/g, " ")
      .trim()
      .match(/.\p{M}*/gu) ?? []
  const matchedIndexes = terms.length > 0 ? findMatchedIndexes(characters, terms) : new Set()
  const firstMatchIndex = characters.findIndex((_, index) => matchedIndexes.has(index))
  const startIndex = getSnippetStart(characters, firstMatchIndex, fontScale)
  const endIndex = Math.min(characters.length, startIndex + MAX_SNIPPET_LENGTH)

  const segments: SnippetSegment[] = startIndex > 0 ? [{ text: "…", isMatch: false }] : []
  for (let index = startIndex; index < endIndex; index += 1) {
    const isMatch = matchedIndexes.has(index)
    const lastSegment = segments.at(-1)
    if (lastSegment?.isMatch === isMatch) lastSegment.text += characters[index]
    else segments.push({ text: characters[index], isMatch })
  }
  return segments
}

function countMatchedTerms(text: string, terms: string[]): number {
  const normalizedText = normalizeForSearch(text)
  return terms.filter(term => normalizedText.includes(term)).length
}

/** Returns the first of the `texts` that match the most terms. */
function selectBestMatch(texts: string[], terms: string[]): string {
  const matchCounts = texts.map(text => countMatchedTerms(text, terms))
  return texts[matchCounts.indexOf(Math.max(...matchCounts))]
}

/** Returns a block's unsaved `draft`, unless its saved `text` matches more of the terms. */
export function selectSnippetText(text: string, draft: string | null, terms: string[]): string {
  return draft ? selectBestMatch([draft, text], terms) : text
}

/** Returns the text that `markdown` displays, or its source if that hides a match, as in a URL. */
export function selectMarkdownSnippetText(markdown: string, terms: string[]): string {
  return selectBestMatch([convertToPlainText(markdown), markdown], terms)
}
