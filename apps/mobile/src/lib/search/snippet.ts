import { normalizeForSearch } from "./searchText"

/** In characters. Keeps the first match within two lines on a small phone, in Chinese too. */
const MAX_CONTEXT_LENGTH = 24
/** In characters. More than three lines on a tablet. */
const MAX_SNIPPET_LENGTH = 320

export interface SnippetSegment {
  text: string
  isMatch: boolean
}

const normalizedByCharacter = new Map<string, string>()

/** Memoized, because each keystroke normalizes every character of the visible results. */
function normalizeCharacter(character: string): string {
  const normalized = normalizedByCharacter.get(character) ?? normalizeForSearch(character)
  normalizedByCharacter.set(character, normalized)
  return normalized
}

/** Returns the indexes of the `characters` that are part of a term. */
function findMatchedIndexes(characters: string[], terms: string[]): Set<number> {
  let normalizedText = ""
  /** For each offset in `normalizedText`, the index of its character. */
  const sourceIndexes: number[] = []
  characters.forEach((character, index) => {
    normalizedText += normalizeCharacter(character)
    while (sourceIndexes.length < normalizedText.length) sourceIndexes.push(index)
  })

  const matchedIndexes = new Set<number>()
  for (const term of terms) {
    let offset = normalizedText.indexOf(term)
    while (offset >= 0) {
      for (const index of sourceIndexes.slice(offset, offset + term.length))
        matchedIndexes.add(index)
      offset = normalizedText.indexOf(term, offset + term.length)
    }
  }
  return matchedIndexes
}

function getSnippetStart(characters: string[], firstMatchIndex: number): number {
  if (firstMatchIndex <= MAX_CONTEXT_LENGTH) return 0
  const earliestIndex = firstMatchIndex - MAX_CONTEXT_LENGTH
  const spaceOffset = characters.slice(earliestIndex, firstMatchIndex).indexOf(" ")
  return earliestIndex + spaceOffset + 1
}

/** Returns `text` on one line, from shortly before its first match, split at the matches. */
export function createSnippet(text: string, terms: string[]): SnippetSegment[] {
  // A combining accent stays with its letter.
  const characters =
    text
      .replace(/\s+/g, " ")
      .trim()
      .match(/.\p{M}*/gu) ?? []
  const matchedIndexes = terms.length > 0 ? findMatchedIndexes(characters, terms) : new Set()
  const firstMatchIndex = characters.findIndex((_, index) => matchedIndexes.has(index))
  const startIndex = getSnippetStart(characters, firstMatchIndex)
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
