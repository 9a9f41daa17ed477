/** The tunable values of this stage, by the module that uses them. */
export const LAYOUT_THRESHOLDS = {
  analyzePage: {
    /** In line heights. A shorter upright band on a horizontal page is one narrow glyph. */
    maxGlyphElongation: 2.5,
  },

  dropCaps: {
    // All in line heights.
    minLineLength: 5,
    minIndent: 0.5,
    maxIndent: 9,
    searchDepth: 7.5,
    /** From the first line's middle to the letter's foot, which stands on a lower line. */
    minDepth: 1.1,
    maxGap: 1,
    /** A pen stroke in the indent is thinner. */
    minWidth: 0.2,

    rowCount: 136,
    minInkDensity: 0.36,
    /** Of the letter's height, on each side. */
    marginRatio: 0.12,
    minConfidence: 0.3,
  },

  facingPage: {
    /** Relative to the widest line. Less of a facing page than this holds no whole sentence. */
    minBodyWidthRatio: 0.5,
    /** In line heights: how near the photo's edge a cut line ends. */
    maxEdgeDistance: 0.7,
  },

  joinLines: {
    /** In line heights. A word space, less the margins that the detector adds. */
    maxGap: 0.5,
    /** Parts that differ more in height are different text, such as print and handwriting. */
    maxHeightRatio: 1.5,
  },

  orientation: {
    sampleCount: 4,
    /** In line heights: about three words. */
    sampleLength: 5,
    /** Text that is read this well is not upside down, so the other direction needs no test. */
    certainReadingScore: 0.85,
    /** Most photos are upright, so turning one needs a clearly better reading. */
    minScoreAdvantage: 0.1,
    /** The fast recognizer reads kana as Han characters, equally badly in both directions. */
    maxKanaScore: 0.75,
    glyphSampleCount: 8,
    /** A lone glyph is often misread, but one that lies the wrong way is never read. */
    minGlyphMatchRatio: 0.25,
  },

  readingOrder: {
    /** Two rows belong to one column when they share this fraction of the shorter one's width. */
    minOverlapRatio: 0.3,
    // All in line heights. A Chinese paragraph is indented by two characters.
    maxIndent: 2.3,
    minNextRowDistance: 0.7,
    maxNextRowDistance: 2,
  },

  rows: {
    // All in line heights.
    maxVerticalStep: 0.45,
    maxEndOverlap: 1.5,
    maxGap: 6,
    maxNeighborDistance: 4,
    minColumnWidth: 6,
    maxIndent: 1.5,
    /** A column gutter continues over at least this many further rows. */
    minGutterRowCount: 2,
  },
}
