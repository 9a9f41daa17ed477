/** The tunable values of this stage, by the module that uses them. */
export const CORRECTION_THRESHOLDS = {
  correctLines: {
    /** In line heights: how far two readings may disagree on the position of a glyph. */
    positionTolerance: 0.3,
    compressedWidthScale: 1.5,
  },

  lowConfidenceSpans: {
    // A word with a character below its threshold is read again.
    minKnownWordConfidence: 0.5,
    /** For a letter whose alternative gives another known word. */
    minAmbiguousWordConfidence: 0.8,
    minPunctuationConfidence: 0.65,
    minUnknownWordConfidence: 0.95,
    minFullWidthConfidence: 0.9,
    /** For a word that may have lost a letter. */
    minIncompleteWordConfidence: 0.9,

    /** In line heights. Nearer words form one span, since their contexts would overlap. */
    minSpanGap: 2,
    /** In line heights: one and a half time steps. Letters shrink to this beside the spine. */
    maxCompressedLetterWidth: 0.26,
  },

  preferChineseWords: {
    /** A character that was read at least this well is never changed. */
    minFinalConfidence: 0.95,
    /** Characters on each side that a word can span. */
    contextCharacterCount: 3,
  },

  wordConfidence: {
    minConfidence: 0.6,
  },
}
