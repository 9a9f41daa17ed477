/** The tunable values of this stage, by the module that uses them. */
export const READING_THRESHOLDS = {
  inkGaps: {
    /** The part of a strip's height that letters fill and an underline does not reach. */
    glyphRowRange: [0.2, 0.72],
    /** A column is blank when none of these rows has a higher ink density. */
    maxBlankDensity: 0.4,
  },

  readDraft: {
    // A word with a character below its threshold is read again.
    minConfidence: 0.92,
    /** No lexicon tells a period from a comma. */
    minPunctuationConfidence: 0.97,
    minCommonWordProbability: 1e-4,
    /** Of a word with one more letter to a less common word that was read. */
    maxFrequencyRatio: 10,
    /** In line heights: the margin of a detected line, and the extension with which it is read. */
    maxUnreadStartLength: 0.65,
  },

  readPrint: {
    /** Enough for a dropped space or punctuation mark to be listed. */
    candidateCount: 6,
    /** Below this, a bar or an underscore is a stroke of the reader's pen between two words. */
    minStrokeCharacterConfidence: 0.95,
  },

  readPrintedLines: {
    /** A line with a lower mean confidence is show-through or part of a picture. */
    minLineConfidence: 0.55,
    /** Unless it has this many characters and this ink density. */
    minForeignLength: 6,
    minPrintDensity: 0.65,
    /** In line heights: the rest of a half-covered word, and more than a passage is extended by. */
    surroundingLength: 5,
  },

  readSpan: {
    /** In line heights: the text on each side of a span that is read with it. */
    contextLength: 1,
    /** In line heights. The detector sometimes ends a line just before its last punctuation mark. */
    endExtension: 0.2,
  },

  readWithDraft: {
    /** In line heights. Nearer words are read together, since their contexts would overlap. */
    minSpanGap: 2,
    /** Of a line's length. Above it, one reading of the whole line costs no more than its spans. */
    maxUnconfirmedRatio: 0.6,
  },

  replaceSpan: {
    /** In line heights: how far two readings may disagree on the position of a glyph. */
    positionTolerance: 0.3,
  },

  restorePunctuation: {
    /** In character cells. Two characters this far apart have an unread cell between them. */
    minHoleDistance: 1.55,
    minPunctuationProbability: 0.001,
  },

  restoreSpaces: {
    // Scores are in nats.
    /** In line heights: between the gap of two letters and that of two words. */
    neutralGapWidth: 0.11,
    scorePerGapWidth: 70,
    minGapScore: -4,
    maxGapScore: 5,
    minSpaceProbability: 1e-4,
    /** Low, so that word frequency alone never outweighs what is on the paper. */
    wordFrequencyWeight: 0.25,
    unknownWordScore: -4.5,
    unknownLetterScore: -0.6,
    maxWordLength: 40,
  },

  runRecognizer: {
    /** Less probable classes cannot change a decoding. */
    minCandidateProbability: 1e-5,
  },
}
