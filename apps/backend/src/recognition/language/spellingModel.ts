/** The character that follows the last letter of a word. */
export const WORD_END = "$"
const CONTEXT_LENGTH = 3
const WORD_START = "^".repeat(CONTEXT_LENGTH)
/** The letters, the apostrophe and the end of a word. */
const ALPHABET_SIZE = 28
/** The weight of a shorter context's estimate, as a number of observations. */
const PRIOR_COUNT = 28

/** Returns a letter n-gram model of `words`: the probability of the last of `letters` after the others. */
export function createSpellingModel(words: Iterable<string>): (letters: string) => number {
  const gramCounts = new Map<string, number>()
  for (const word of words) {
    for (const gram of listGrams(word + WORD_END)) addToEntry(gramCounts, gram, 1)
  }
  const contextCounts = new Map<string, number>()
  for (const [gram, count] of [...gramCounts]) {
    for (let start = 0; start <= CONTEXT_LENGTH; start++) {
      if (start > 0) addToEntry(gramCounts, gram.slice(start), count)
      addToEntry(contextCounts, gram.slice(start, -1), count)
    }
  }

  const probabilities = new Map([["", 1 / ALPHABET_SIZE]])
  for (const gram of gramCounts.keys()) probabilities.set(gram, getLastLetterProbability(gram))

  function getLastLetterProbability(gram: string): number {
    const knownProbability = probabilities.get(gram)
    if (knownProbability !== undefined) return knownProbability
    const count =
      (gramCounts.get(gram) ?? 0) + PRIOR_COUNT * getLastLetterProbability(gram.slice(1))
    return count / ((contextCounts.get(gram.slice(0, -1)) ?? 0) + PRIOR_COUNT)
  }

  return letters => getLastLetterProbability((WORD_START + letters).slice(-CONTEXT_LENGTH - 1))
}

/** Returns each of `letters` with its context. */
function listGrams(letters: string): string[] {
  const paddedLetters = WORD_START + letters
  return [...letters].map((_, index) => paddedLetters.slice(index, index + CONTEXT_LENGTH + 1))
}

function addToEntry(map: Map<string, number>, key: string, amount: number): void {
  map.set(key, (map.get(key) ?? 0) + amount)
}
