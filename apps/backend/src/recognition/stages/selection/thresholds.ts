/** The tunable values of this stage, by the module that uses them. */
export const SELECTION_THRESHOLDS = {
  drawnBrackets: {
    /** In line heights. A printed bracket just inside a pen stroke is further from it. */
    maxDistance: 0.2,
  },

  neighboringLines: {
    /** Relative to the longest line. A running head with its page number is mostly shorter. */
    minLengthRatio: 0.85,
  },

  paintedBand: {
    /** Low enough for a translucent or colored brush on black. */
    minPaintedValue: 64,
    /** Samples along the mask's long edge. No brush is thinner than the distance between two. */
    sampleCount: 500,
  },

  paintedMarks: {
    /** Relative to the photo's long edge. Wider paint is not one brush stroke across the lines. */
    maxStrokeWidthRatio: 0.1,
    /** A stroke's extent across the lines over that along them. A tap has 1. */
    minElongation: 1.5,
    /** In line heights: more than the box of a narrow word at the start of a line. */
    minHeight: 1.3,
  },

  paintedSpans: {
    // All in line heights.
    offsetStep: 0.125,
    coarseOffsetStep: 0.3,
    depthStep: 0.05,
    /** Half the height of the glyphs, without the margin of the line. */
    glyphHalfHeight: 0.3,
    /** A line with no neighbor is treated as if it had one at this distance. */
    maxPitch: 1.5,

    /** A stroke up to this fraction of the way to the next line is an underline of the upper one. */
    underlinePitchRatio: 0.64,
    /** A span consists of positions with at least this score. */
    minPositionScore: 0.5,
    /** A span starts and ends at this score, so paint from the next line does not prolong it. */
    minEndScore: 0.85,
    /** A stroke that only grazes a line yields spans with a lower mean score. */
    minSpanScore: 0.88,
  },

  passageEnds: {
    // Gaps are in Latin letters, of which a Chinese character counts as two. `ratio` relates a gap to
    // the marked text on its two sides, so that neighboring keywords stay apart.
    /** A hand lifts early at the end of a line, above all where the page curves into the spine. */
    maxGapAtLineEnd: { letterCount: 12, ratio: 0.3 },
    /** A long underline is drawn in several strokes. */
    maxGapInLine: { letterCount: 2, ratio: 0.12 },
    /** A pen skips single words, whereas a reader leaves out phrases. */
    brokenStroke: { maxMeanGap: 5, ratio: 0.35 },
  },

  selectWords: {
    minWordCoverageRatio: 0.5,
  },
}
