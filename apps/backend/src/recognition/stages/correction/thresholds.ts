/** The tunable values of this stage, by the module that uses them. */
export const CORRECTION_THRESHOLDS = {
  correctLines: {
    /** Of all characters, the fraction on poorly read lines from which the script is in doubt. */
    minPoorRatio: 0.4,
    /** In line heights. */
    sampleLength: 8,
    /** A less confident character of the sample is a guess. */
    minSampleConfidence: 0.7,
  },

  legibility: {
    minLetterCount: 4,
    /** The fast recognizer's mean is 0.83 on Cyrillic, 0.6 on kana and Hangul, and 0.98 otherwise. */
    minWellReadConfidence: 0.9,
    minKeptRatio: 0.45,
  },

  spelling: {
    // All in letter heights.
    maxOldStyleHeight: 0.78,
    /** Between the centers of two digits. A space adds 0.3 or more. */
    maxDigitAdvance: 0.8,
    /** From the position at which a digit is read to the start of its ink. */
    maxDigitInkDistance: 0.15,
    /** Lower than that of a superscript that is left out, since a flag loses no text. */
    minRaisedBottom: 0.3,
    /** Of raised ink past the ink on the baseline. The arm of a broken 5 or 7 stays below it. */
    minRaisedOverhang: 0.22,
    slantRadius: 5,

    /** Among the alternatives of a comma before a capital. A sharp comma leaves it less. */
    minPeriodProbability: 0.05,

    /** Italics lean by 0.2 or more. */
    minItalicSlant: 0.11,
    /** That of a real b stays below 0.001. */
    minItalicHProbability: 0.004,
    italicHConfidence: 0.6,
  },

  rereadSpans: {
    /** In line heights per request: about 10 CPU seconds. */
    maxTotalLength: 1200,
    /** In line heights: the context that is read with a span. */
    spanOverhead: 2,
    /** Of the fast recognizer's probabilities beside those of the accurate one. */
    firstReadingWeight: 0.2,
    compressedWidthScale: 1.5,
  },

  lowConfidenceSpans: {
    // A word with a character below its threshold is read again.
    minKnownWordConfidence: 0.5,
    /** For a letter whose alternative gives another known word. */
    minAmbiguousWordConfidence: 0.8,
    minPunctuationConfidence: 0.65,
    minUnknownWordConfidence: 0.95,
    /** For an unknown word in lower case, which is more often misread than a name. */
    minRareWordConfidence: 0.98,
    minHanConfidence: 0.9,
    /** For a Han character that is part of a word, which its alternative is not. */
    minChineseWordConfidence: 0.65,
    /** For a word that may have lost a letter. */
    minIncompleteWordConfidence: 0.9,

    /** In line heights. Nearer words form one span, since their contexts would overlap. */
    minSpanGap: 2,
    /** In line heights: one and a half time steps. Letters shrink to this beside the spine. */
    maxCompressedLetterWidth: 0.26,
  },

  unreadCells: {
    /** In cells, from the nearest character. The strokes of a glyph that was read lie nearer. */
    minDistance: 0.72,
    /** In letter heights. Lower ink before the first character is left unread. */
    maxBulletHeight: 0.6,
    /** Relative to the line's glyphs. Pencil and show-through are fainter. */
    minDensityRatio: 0.45,
  },

  preferChineseWords: {
    /** A character that was read at least this well is never changed. */
    minFinalConfidence: 0.95,
    /** Characters on each side that a word can span. */
    contextCharacterCount: 3,
  },

  wordConfidence: {
    // Of a word's least confident character.
    certainConfidence: 0.999,
    minKnownWordConfidence: 0.5,
    minUnknownWordConfidence: 0.9,
    minFullWidthConfidence: 0.7,

    /** Of all other readings together against the chosen one. */
    maxOtherOdds: 0.45,
    droppedLetterProbability: 0.01,
    romanNumeralFrequency: 1e-3,
    unknownWordFrequency: 1e-9,
    /** The exponent of a word's frequency in its prior. */
    frequencyWeight: 0.35,
  },
}
