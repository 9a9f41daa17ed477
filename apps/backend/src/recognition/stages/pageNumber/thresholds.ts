/** The tunable values of this stage, by the module that uses them. */
export const PAGE_NUMBER_THRESHOLDS = {
  candidateLines: {
    /** Relative to the widest line of the column. */
    minBodyWidthRatio: 0.6,
    // All in heights of a body line.
    maxMarginDistance: 4,
    /** A wider gap between two columns is the spine of a spread. */
    maxGutterWidth: 2,
    /** Chapter numbers are set larger. */
    maxNumberHeight: 1.45,
    /** A running head stands further from the text than its lines from each other. */
    minHeadDistance: 1.3,
    minNumberDistance: 0.7,
    maxCandidateCountPerEdge: 5,
  },

  parsePageNumber: {
    minDigitConfidence: 0.85,
    /** A stray stroke also reads as the number 1. */
    minLoneOneConfidence: 0.98,
    /** In line heights. A page number stands further from a running head than a word space. */
    minGapWidth: 0.4,
    /** Relative to the word spaces of the line, which justification may have widened. */
    minGapRatio: 1.6,
  },

  printedLines: {
    sampleCount: 40,
    /** Of a line's mean handwriting probability to that of print. A lone numeral is often in both. */
    maxHandwritingRatio: 5,
    /** Of the outline of a glyph. That of a lone thin digit is faint. */
    minGlyphProbability: 0.2,
    /** In heights of a body line. */
    minGlyphHeight: 0.3,
  },

  readPageNumber: {
    /** In line heights: four digits between two dashes. */
    maxNumberLength: 4,
    /** In heights of a body line. The detector may mark only a small part of a lone digit. */
    minNumberSize: 0.8,
    // Both in line heights.
    minLongLineLength: 8,
    endSampleLength: 2,

    romanWidthScale: 1.5,
  },
}
