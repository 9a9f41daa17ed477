/** The tunable values of reading print, by the module that uses them. */
export const PRINT_THRESHOLDS = {
  inkShapes: {
    /** In line heights. Quotation marks and superscripts can reach past the detected line. */
    bandHeight: 1.3,
    /** In line heights. The detector leaves out a bullet, or an ellipsis at a line's end. */
    endExtension: 2.2,
    rowCount: 56,
    blockWidthPx: 32,
    sampleStepPx: 4,
    backgroundQuantile: 0.2,
    minInkDensity: 0.3,
    minHairlineDensity: 0.19,
    /** In line heights from the centerline. Dots, commas and quotation marks lie further out. */
    maxFragmentDistance: 0.18,
    maxFragmentRatio: 0.25,
    minPixelCount: 4,
    /** In line heights, along the line from a shape's top pixel. No letter reaches this far. */
    minUnderlineReach: 1.5,
    /** In line heights below the centerline. */
    minUnderlineDepth: 0.15,
    /** In line heights: a small letter, and a tall one on a line that has few of them. */
    minLetterHeight: 0.25,
    minTallLetterHeight: 0.62,
    minLetterCount: 3,
    tallLetterQuantile: 0.9,
    baselineLetterCount: 9,
    /** Above the median, because descenders lower it. */
    baselineQuantile: 0.55,
  },

  inkPunctuation: {
    /** The ranges of each kind of shape, in letter heights. The first match counts. */
    shapeRanges: {
      dot: { width: [0.1, 0.3], height: [0.1, 0.28], bottom: [-0.08, 0.12], top: [0.08, 0.3] },
      comma: { width: [0.1, 0.6], height: [0.24, 0.52], bottom: [-0.35, -0.05], top: [0.05, 0.33] },
      quote: { width: [0.1, 0.58], height: [0.22, 0.47], bottom: [0.5, 0.9], top: [0.86, 1.25] },
      superscript: {
        width: [0.12, 1.4],
        height: [0.47, 0.8],
        bottom: [0.38, 0.8],
        top: [0.88, 1.4],
      },
      dash: { width: [0.25, 2.4], height: [0, 0.2], bottom: [0.09, 0.55], top: [0.16, 0.65] },
      middleDot: {
        width: [0.08, 0.25],
        height: [0.08, 0.25],
        bottom: [0.25, 0.55],
        top: [0.4, 0.7],
      },
      bullet: { width: [0.25, 0.6], height: [0.25, 0.6], bottom: [0.13, 0.45], top: [0.45, 0.86] },
    },
    /** Relative to the line's letters. Pencil, show-through and grain are fainter. */
    minDensityRatio: 0.62,
    // All in letter heights.
    glyphZone: { bottom: 0.4, top: 0.52 },
    /** Two strokes of a quotation mark that touch. */
    minDoubleWidth: 0.37,
    maxStrokeGap: 0.3,
    /** From a shape to the position at which its digit is read. */
    maxDigitDistance: 0.12,
    minRaisedDigitTop: 0.78,
    maxSuperscriptGap: 0.3,
    /** Some typefaces set a Chinese dash in two parts. */
    maxDashGap: 0.16,
    maxEllipsisGap: 1.2,
    /** Wider gaps are the spaces of ". . .". */
    maxClosedEllipsisGap: 0.38,
    minEnDashWidth: 0.5,
    minEmDashWidth: 0.85,
    /** A Chinese dash fills two cells, which the character 一 does not. */
    minChineseDashWidth: 1.4,
  },

  findQuoteStyle: {
    // Of a curly mark among the candidates of a character.
    minCurlyProbability: 0.035,
    maxStraightProbability: 0.004,

    /** In letter heights. A curly apostrophe is wider, or leans. */
    maxStraightWidth: 0.155,
    maxStraightSlant: 0.08,
  },

  restoreMarks: {
    // All in letter heights.
    /** From the text to a mark beyond the end of its line. */
    maxMarkGap: 1,
    maxBulletGap: 2.5,
    /** Before and after a superscript. The recognizers emit a character late rather than early. */
    positionTolerances: [0.1, 0.4],
  },

  transcribeMarks: {
    // All in letter heights.
    maxStrokeWidth: 0.27,
    /** A smaller or lower shape may be a serif or a bowl whose hairline is broken. */
    minUnreadQuote: { height: 0.26, top: 0.89 },
    minSpaceGap: 0.42,
    /** Where the recognizer has also read a space. */
    minReadSpaceGap: 0.24,
  },
}
