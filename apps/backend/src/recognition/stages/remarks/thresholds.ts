/** The tunable values of this stage, by the module that uses them. Lengths are in line heights. */
export const REMARK_THRESHOLDS = {
  classifyInk: {
    /** The ink head runs only on a line along which the `handwriting` map sums to this. */
    minMapLength: 0.1,
    /** The head sees the strokes at full resolution, and the maps see their surroundings. */
    headWeight: 0.75,
    /** Keeps the maps from overruling the head. */
    mapProbabilityFloor: 0.1,
  },

  findRows: {
    /** A band of the map often ends before its last letter does. */
    bandExtension: 0.7,
    /** A shorter level row that passes only upside down is mostly show-through. */
    minUpsideDownLength: 5,
    /** The recognizers expect some paper before and after the text. */
    rowPadding: 0.3,
    /** In nats: enough for a short word on a page that has clear handwriting. */
    minEvidence: 8,
    /** In nats. A short line that is less clearly print may be a neat word of a note. */
    minPrintEvidence: 15,
    /** Blurred print gathers evidence over its length, but is nowhere certain. */
    minConfidence: 0.7,
    /** The detector's line fits its glyphs better, so a map row must be this much longer to win. */
    detectedLengthWeight: 1.5,
    /** The middle of a row, which the centerline of no other row enters. */
    coreHeight: 0.7,
    /** A row with more of its length in the cores of print or of better rows repeats them. */
    maxCoverage: 0.4,
  },

  groupRemarks: {
    maxRowOffset: 0.5,
    maxWordGap: 2,
    maxRowDistance: 1.7,
    /** Radians. The rows of one remark run in about the same direction. */
    maxAngleDifference: 0.6,
  },

  inkSpans: {
    // Costs in nats of a change between print and handwriting. At a true boundary there is a gap, or
    // the probabilities change abruptly. Around a misclassified word they change gradually.
    boundaryChangeCost: 0.5,
    gradualChangeCost: 20,
    /** Share of a handwritten line's mean evidence that each step gets, so that neat words stay in. */
    handwrittenLineBias: 0.5,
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
    /** A line with more of its length in handwritten rows is not read as print. */
    maxRowCoverage: 0.5,
  },

  traceRows: {
    minBandProbability: 0.35,
    minBandPixelCount: 10,
    /** A row's height over the thickness of its band. */
    heightRatio: 2.8,
  },
}
