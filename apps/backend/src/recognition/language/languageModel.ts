import { createFrequencyTable, type FrequencyTable } from "./frequencyTable"
import {
  type FrequencyEntry,
  getWordProbabilities,
  PAIR_COUNTS_PATH,
  readCounts,
  WORD_COUNTS_PATH,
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

/** Names and misspellings, which are scored by their spelling alone. */
const UNKNOWN_WORD_PROBABILITY = 0.002
/** Initials and abbreviations: any letters, with half of the words ending after each. */
const ABBREVIATION_PROBABILITY = 0.003
const ABBREVIATION_LETTER_PROBABILITY = 0.5 / 26
/** Probability that a word takes "'s". */
const POSSESSIVE_PROBABILITY = 0.01
/** Probability that a word of a note is copied from the print beside it. */
const PRINTED_WORD_PROBABILITY = 0.15
/** Fewer printed words than this do not get more of that probability each. */
const MIN_PRINTED_WORD_COUNT = 100
/** Shorthand and reactions that are common in notes and rare in edited text. "w" is for "w/". */
// prettier-ignore
const NOTE_WORDS = [
  "aha", "cf", "ch", "def", "eg", "esp", "etc", "ex", "ha", "haha", "hm", "hmm", "huh", "ie", "lol",
  "nb", "ok", "omg", "pg", "pp", "ppl", "re", "ref", "ugh", "vs", "w", "wow", "wtf", "yes", "yikes",
]
/** The probability of each, about that of "important" in edited text. */
const NOTE_WORD_PROBABILITY = 0.0005
/** Both leave some of a word's probability to the pairs that were not counted. */
const PAIR_DISCOUNT = 0.9
const UNSEEN_PAIR_COUNT = 20

interface EnglishStatistics {
  words: FrequencyTable
  /** The probability of a pair's second word after its first. */
  pairs: FrequencyTable
  getLetterProbability(letters: string): number
}

let englishStatistics: EnglishStatistics | undefined

/** The words of `printedText` get a high probability. */
export function createEnglishModel(printedText: string): LanguageModel {
  const { words, pairs, getLetterProbability } = (englishStatistics ??= loadStatistics())
  const tokens =
    printedText
      .toLowerCase()
      .replaceAll("’", "'")
      .match(/[a-z]+('[a-z]+)*/g) ?? []
  const tokenProbability =
    PRINTED_WORD_PROBABILITY / Math.max(tokens.length, MIN_PRINTED_WORD_COUNT)
  const favoredWords = createFrequencyTable([
    ...tokens.map((token): FrequencyEntry => [token, tokenProbability]),
    ...NOTE_WORDS.map((word): FrequencyEntry => [word, NOTE_WORD_PROBABILITY]),
  ])

  const getSpellingProbability: (letters: string) => number = memoizeByKey(letters =>
    letters === ""
      ? 1
      : getSpellingProbability(letters.slice(0, -1)) * getLetterProbability(letters)
  )

  function createScorer(lookUp: keyof FrequencyTable, ending: string): LanguageModel["scoreWord"] {
    const getUnigram = memoizeByKey(letters => {
      const owner = /^(.+)'s?$/.exec(letters)?.[1]
      const ownerProbability = owner ? words.getWeight(owner) + favoredWords.getWeight(owner) : 0
      return (
        words[lookUp](letters) +
        favoredWords[lookUp](letters) +
        POSSESSIVE_PROBABILITY * ownerProbability +
        UNKNOWN_WORD_PROBABILITY * getSpellingProbability(letters + ending) +
        ABBREVIATION_PROBABILITY * ABBREVIATION_LETTER_PROBABILITY ** letters.length
      )
    })
    const getBackoffWeight = memoizeByKey(word => 1 - pairs.getPrefixWeight(`${word} `))
    return (letters, previousWord) =>
      Math.log(
        pairs[lookUp](`${previousWord} ${letters}`) +
          getBackoffWeight(previousWord) * getUnigram(letters)
      )
  }

  return {
    scorePrefix: createScorer("getPrefixWeight", ""),
    scoreWord: createScorer("getWeight", WORD_END),
  }
}

function loadStatistics(): EnglishStatistics {
  const wordCounts = new Map(readCounts(WORD_COUNTS_PATH))
  const pairs = readCounts(PAIR_COUNTS_PATH)
  for (const pair of pairs) {
    const firstWordCount = wordCounts.get(pair[0].split(" ")[0]) ?? 0
    pair[1] = (pair[1] - PAIR_DISCOUNT) / (firstWordCount + UNSEEN_PAIR_COUNT)
  }
  return {
    words: createFrequencyTable(getWordProbabilities()),
    pairs: createFrequencyTable(pairs),
    getLetterProbability: createSpellingModel(getWordProbabilities().keys()),
  }
}

function memoizeByKey(compute: (key: string) => number): (key: string) => number {
  const values = new Map<string, number>()
  return key => {
    let value = values.get(key)
    if (value === undefined) values.set(key, (value = compute(key)))
    return value
  }
}
