/** The part of a sentence on one line. `length` may have any unit. */
export interface SentencePart {
  lineIndex: number
  length: number
}

/** A sentence with this fraction of its length beside a mark belongs to it. */
const MIN_MARKED_RATIO = 0.5

function sumLengths(parts: readonly SentencePart[]): number {
  return parts.reduce((sum, part) => sum + part.length, 0)
}

/**
 * Returns the indexes of the `sentences` that one mark in the margin selects. If no sentence lies
 * mostly on the marked lines, the mark selects the one that fills most of them.
 */
export function findSentencesBesideMark(
  sentences: readonly (readonly SentencePart[])[],
  isLineMarked: (lineIndex: number) => boolean
): number[] {
  const markedLengths = sentences.map(parts =>
    sumLengths(parts.filter(part => isLineMarked(part.lineIndex)))
  )
  const maxMarkedLength = Math.max(0, ...markedLengths)
  if (maxMarkedLength === 0) return []

  const indexes = markedLengths.flatMap((length, index) =>
    length > 0 && length >= MIN_MARKED_RATIO * sumLengths(sentences[index]) ? [index] : []
  )
  return indexes.length > 0 ? indexes : [markedLengths.indexOf(maxMarkedLength)]
}
