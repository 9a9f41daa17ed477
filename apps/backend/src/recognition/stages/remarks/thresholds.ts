/** The tunable values of this stage, by the module that uses them. Lengths are in line heights. */
export const REMARK_THRESHOLDS = {
  classifyInk: {
    /** The ink head runs only on a line along which the `handwriting` map sums to this. */
    minMapLength: 0.1,
    /** The head sees the strokes at full resolution, and the maps see their surroundings. */
    headWeight: 0.75,
    /** Keeps the maps from overruling the head. */
    mapProbabilityFloor: 0.1,
    /** Where the `handwriting` map is below this fraction of the `print` map, they do overrule it. */
    minMapRatio: 0.01,
    /** On loose paper, the maps decide where they find this many times the head's handwriting. */
    minMapLengthRatio: 1.5,
    uncertainLine: {
      // The ratios are of handwriting to all text: in the maps, and with the head.
      minMapRatio: 0.83,
      maxRatio: 0.85,
      /** Of the `handwriting` map along the line: about two Han characters. */
      minLength: 1,
      oddsGain: 5,
    },
  },

  detectBlockRows: {
    /** The size to which a printed line is scaled. Handwriting is from half to three times that. */
    lineHeightPx: 26,
    /** Around the block's ink, whose faint strokes the map lacks. */
    margin: 1.2,
    /** Radians. A steeper row is detected better in another direction. */
    maxRowAngle: 0.4,
    /** The detector's band is taller around darkened, irregular writing than around print. */
    heightRatio: 0.85,
    /** Fraction of the paper's light that grain and most show-through absorb. */
    noiseAbsorption: 0.02,
    /** The pixels above this quantile of absorption become black. */
    inkQuantile: 0.995,
    /** Limits the gain on blank paper. */
    minInkAbsorption: 0.1,
  },

  erasePrint: {
    /** Includes the ascenders and descenders. */
    bandHeight: 1.3,
    /** Low, so that the blurred edge of a glyph is erased too. */
    minPrintProbability: 0.05,
    /** Low, because a lost stroke spoils a reading more than a remnant of print. */
    maxHandwritingProbability: 0.2,
    /** Of the levels in a line. Print covers less than half of it. */
    paperQuantile: 0.75,
  },

  findRows: {
    /** A band of the map often ends before its last letter does. */
    bandExtension: 0.7,
    /** Radians. The line detector fits a steeper row badly. */
    maxLevelAngle: 0.25,
    /** Radians. */
    searchAngles: [-60, -30, 0, 30, 60, 90].map(degrees => (degrees * Math.PI) / 180),
    /** Of a detected line. Blurred print gathers evidence over its length, but is nowhere certain. */
    minLineConfidence: 0.82,
    /** Handwriting of this length reaches that confidence, so a line that does not is print. */
    minLongLineLength: 8,
    /** Above that of a detected line, because each of many candidates is a chance of an error. */
    minCandidateConfidence: 0.96,
    levelRowHeight: 1.3,
    /** A row with more of its length in level rows only repeats them. */
    maxRepeatedCoverage: 0.8,
  },

  fragments: {
    /** Relative to the image's long edge. A thinner row is a stroke or a speck. */
    minRowHeightRatio: 0.008,
    /** A shorter level row that passes only upside down is mostly show-through. */
    minUpsideDownLength: 5,
    /** The recognizers expect some paper before and after the text. */
    rowPadding: 0.3,
    /** In nats: enough for a short word on a page that has clear handwriting. */
    minEvidence: 8,
    /** In nats. A short line that is less clearly print may be a neat word of a note. */
    minPrintEvidence: 15,
    /** Low, because the maps frame a row badly, and a page without such a row is not searched. */
    minConfidence: 0.7,
  },

  groupRemarks: {
    maxRowOffset: 0.5,
    maxWordGap: 2,
    maxRowDistance: 1.7,
    /** Radians. The rows of one remark run in about the same direction. */
    maxAngleDifference: 0.6,
  },

  inkBlocks: {
    minInkProbability: 0.25,
    /** The middle of a printed line, whose ink is not a note. */
    coreHeight: 0.6,
    /** A row with its ascenders and descenders. */
    rowHeight: 1.5,
    /** Ink up to one or two cells apart is one block. */
    cellSize: 0.5,
    /** In square line heights: about one small letter. */
    minInkArea: 0.12,
  },

  inkSpans: {
    // Costs in nats of a change between print and handwriting. At a true boundary there is a gap, or
    // the probabilities change abruptly. Around a misclassified word they change gradually.
    boundaryChangeCost: 0.5,
    gradualChangeCost: 20,
    /** Caps the evidence of one step, because the head is overconfident on unfamiliar ink. */
    probabilityFloor: 0.02,
    /** A step holds text when its probability of "other" is below this. */
    maxOtherProbability: 0.5,
    /** In nats. One clearly handwritten letter gives about 7, and a Han character 12. */
    minClearEvidence: 13,
    /** The same inside a printed line, whose blurred or curved parts resemble handwriting. */
    minClearMixedEvidence: 32,
    /** Halves the evidence of a span at a confidence of 0.84. */
    confidenceExponent: 4,
  },

  loosePaper: {
    /** Of the photo's area: about three printed lines. */
    maxPrintRatio: 0.02,
  },

  readNearbyPrint: {
    lineCount: 10,
  },

  selectRows: {
    /** The middle of a row, which the centerline of no other row enters. */
    coreHeight: 0.7,
    /** A row with more of its length in the cores of other lines covers the same ink. */
    maxCoverage: 0.4,
    /** Radians. A steeper row may run either way. */
    minSteepAngle: 1,
    /** Bounds the time on a page with many slanted notes. */
    maxScoredRowCount: 60,
  },

  traceRows: {
    minBandProbability: 0.35,
    minBandPixelCount: 10,
    /** A row's height over the thickness of its band. */
    heightRatio: 2.8,
  },
}
