import { getWordProbabilities, readFrequencyList } from "./lexicon"

/** A prior over lower-case English words. Both methods return natural logarithms. */
export interface LanguageModel {
  /** The probability that a word starts with `prefix`. */
  scorePrefix(prefix: string): number
  /** The probability of `word` after `previousWord`, which is empty at the start of a phrase. */
  scoreWord(word: string, previousWord: string): number
}

/** Names, abbreviations and misspellings, which are scored by their spelling alone. */
const UNKNOWN_WORD_PROBABILITY = 0.002
/** The rest goes to the word's own frequency, since the list holds only common pairs. */
const BIGRAM_WEIGHT = 0.6
/** The list gives contractions a nominal count far below their frequency in notes. */
const CONTRACTION_PROBABILITY = 2e-4
/** Probability that a word takes "'s". */
const POSSESSIVE_PROBABILITY = 0.01
/** The letters, the apostrophe and the end of a word. */
const ALPHABET_SIZE = 28
const WORD_START = "^^"
const WORD_END = "$"

let englishModel: LanguageModel | undefined

export function getEnglishModel(): LanguageModel {
  return (englishModel ??= createLanguageModel(
    getWordProbabilities(),
    readFrequencyList("frequency_bigramdictionary_en_243_342.txt")
  ))
}

/** The keys of `pairProbabilities` are two words with a space between them. */
export function createLanguageModel(
  wordProbabilities: ReadonlyMap<string, number>,
  pairProbabilities: ReadonlyMap<string, number>
): LanguageModel {
  function getListedProbability(word: string): number {
    const probability = wordProbabilities.get(word)
    if (probability) return word.includes("'") ? CONTRACTION_PROBABILITY : probability
    return POSSESSIVE_PROBABILITY * (wordProbabilities.get(word.replace(/'s?$/, "")) ?? 0)
  }

  const getSpellingProbability = createSpellingModel(wordProbabilities.keys())
  const prefixProbabilities = new Map<string, number>()
  for (const word of wordProbabilities.keys()) {
    const probability = getListedProbability(word)
    for (let length = 1; length <= word.length; length++) {
      addToEntry(prefixProbabilities, word.slice(0, length), probability)
    }
  }
  const contextProbabilities = new Map<string, number>()
  for (const [pair, probability] of pairProbabilities) {
    addToEntry(contextProbabilities, pair.slice(0, pair.indexOf(" ")), probability)
  }

  return {
    scorePrefix(prefix) {
      const listedProbability = prefixProbabilities.get(prefix) ?? getListedProbability(prefix)
      return Math.log(listedProbability + UNKNOWN_WORD_PROBABILITY * getSpellingProbability(prefix))
    },

    scoreWord(word, previousWord) {
      const unknownProbability = UNKNOWN_WORD_PROBABILITY * getSpellingProbability(word + WORD_END)
      const unigram = getListedProbability(word) + unknownProbability
      const contextProbability = contextProbabilities.get(previousWord)
      if (!contextProbability) return Math.log(unigram)
      const bigram = (pairProbabilities.get(`${previousWord} ${word}`) ?? 0) / contextProbability
      return Math.log(BIGRAM_WEIGHT * bigram + (1 - BIGRAM_WEIGHT) * unigram)
    },
  }
}

/** Returns a letter trigram model of `words` with add-one smoothing. */
function createSpellingModel(words: Iterable<string>): (letters: string) => number {
  const counts = new Map<string, number>()
  for (const word of words) {
    const paddedWord = WORD_START + word + WORD_END
    for (let index = 0; index + 3 <= paddedWord.length; index++) {
      addToEntry(counts, paddedWord.slice(index, index + 3), 1)
    }
  }
  for (const [trigram, count] of [...counts]) addToEntry(counts, trigram.slice(0, 2), count)

  return letters => {
    const paddedLetters = WORD_START + letters
    let probability = 1
    for (let index = 0; index < letters.length; index++) {
      const trigramCount = counts.get(paddedLetters.slice(index, index + 3)) ?? 0
      const contextCount = counts.get(paddedLetters.slice(index, index + 2)) ?? 0
      probability *= (trigramCount + 1) / (contextCount + ALPHABET_SIZE)
    }
    return probability
  }
}

function addToEntry(map: Map<string, number>, key: string, amount: number): void {
  map.set(key, (map.get(key) ?? 0) + amount)
}
