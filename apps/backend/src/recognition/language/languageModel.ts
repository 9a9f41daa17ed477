import { createFrequencyTable } from "./frequencyTable"
import {
  type FrequencyEntry,
  getWordProbabilities,
  readSpokenWords,
  readWordPairs,
} from "./lexicon"
import { createSpellingModel, WORD_END } from "./spellingModel"

/**
 * A prior over lower-case English words. Both methods return natural logarithms. `previousWord` is
 * empty at the start of a phrase.
 */
export interface LanguageModel {
  /** The probability that the word after `previousWord` starts with `prefix`. */
  scorePrefix(prefix: string, previousWord: string): number
  /** The probability of `word` after `previousWord`. */
  scoreWord(word: string, previousWord: string): number
}

/** The rest goes to the words of books, which lack informal words and American spellings. */
const SPOKEN_WORD_WEIGHT = 0.3
/** Names and misspellings, which are scored by their spelling alone. */
const UNKNOWN_WORD_PROBABILITY = 0.002
/** Initials and abbreviations: any letters, with half of the words ending after each. */
const ABBREVIATION_PROBABILITY = 0.003
const ABBREVIATION_LETTER_PROBABILITY = 0.5 / 26
/** The rest goes to the word's own frequency, since the list holds only common pairs. */
const BIGRAM_WEIGHT = 0.6
/** The list gives contractions a nominal count far below their frequency in notes. */
const CONTRACTION_PROBABILITY = 2e-4
/** Probability that a word takes "'s". */
const POSSESSIVE_PROBABILITY = 0.01

let englishModel: LanguageModel | undefined

export function getEnglishModel(): LanguageModel {
  return (englishModel ??= createEnglishModel())
}

function createEnglishModel(): LanguageModel {
  const words = createFrequencyTable(listWords())
  const pairs = createFrequencyTable(readWordPairs())
  const getSpellingProbability = createSpellingModel(getWordProbabilities().keys())

  function getUnlistedProbability(letters: string, ending: "" | typeof WORD_END): number {
    const owner = /^(.+)'s?$/.exec(letters)?.[1]
    return (
      (owner ? POSSESSIVE_PROBABILITY * words.getWeight(owner) : 0) +
      UNKNOWN_WORD_PROBABILITY * getSpellingProbability(letters + ending) +
      ABBREVIATION_PROBABILITY * ABBREVIATION_LETTER_PROBABILITY ** letters.length
    )
  }

  function scoreInContext(unigram: number, pairWeight: number, previousWord: string): number {
    const contextWeight = pairs.getPrefixWeight(`${previousWord} `)
    if (contextWeight === 0) return Math.log(unigram)
    return Math.log(BIGRAM_WEIGHT * (pairWeight / contextWeight) + (1 - BIGRAM_WEIGHT) * unigram)
  }

  return {
    scorePrefix(prefix, previousWord) {
      const unigram = words.getPrefixWeight(prefix) + getUnlistedProbability(prefix, "")
      const pairWeight = pairs.getPrefixWeight(`${previousWord} ${prefix}`)
      return scoreInContext(unigram, pairWeight, previousWord)
    },

    scoreWord(word, previousWord) {
      const unigram = words.getWeight(word) + getUnlistedProbability(word, WORD_END)
      return scoreInContext(unigram, pairs.getWeight(`${previousWord} ${word}`), previousWord)
    },
  }
}

function* listWords(): Iterable<FrequencyEntry> {
  for (const [word, listedProbability] of getWordProbabilities()) {
    const probability = word.includes("'") ? CONTRACTION_PROBABILITY : listedProbability
    yield [word, (1 - SPOKEN_WORD_WEIGHT) * probability]
  }
  for (const [word, probability] of readSpokenWords())
    yield [word, SPOKEN_WORD_WEIGHT * probability]
}
