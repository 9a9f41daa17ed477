/** The tunable values of this stage, by the module that uses them. Lengths are in line heights. */
export const MARK_THRESHOLDS = {
  brackets: {
    /** Across the line. A taller stroke is a margin mark. */
    minHeight: 0.6,
    maxHeight: 2.2,
    /** How far the ends of a bracket point toward its text, on average. */
    minHookLength: 0.04,
  },

  coveredSpans: {
    /** A span continues over positions with this probability. */
    minProbability: 0.4,
    /** A pen that skips leaves a shorter gap than a word that is left out. */
    maxGap: 0.6,
    /** A span needs `minCertainLength` of positions with `certainProbability`. */
    certainProbability: 0.8,
    minCertainLength: 0.8,
  },

  loops: {
    /** The fraction of an enclosed span that has the stroke above it, and below it. */
    minEdgeRatio: 0.7,
    /** From an enclosed line to the line that its loop seems to underline. */
    maxLineDistance: 2,
  },

  marginLines: {
    /** From the text to a mark. */
    maxGap: 4,
    /** The detector may extend a line over a mark that is close to it. */
    maxOverlap: 1,
    /** A shorter line does not show the edge of a column. */
    minColumnWidth: 4,
  },

  marginMarks: {
    minHeight: 0.7,
    /** A corner is wider by `minHookLength` at one end, and at most `maxCornerHeight` high. */
    minHookLength: 0.3,
    maxCornerHeight: 3,
  },

  strokes: {
    /** A stroke continues over pixels with this probability, so that faint pencil stays whole. */
    minProbability: 0.25,
    /** A tenth of a stroke's pixels need this probability. */
    certainProbability: 0.7,
    /** A stroke this near the centerline crosses the line. */
    maxCrossingDepth: 0.15,
    /** How far beyond the ends of a line a bracket or the side of a box may lie. */
    maxEndDistance: 1.5,
  },
}
