/** The tunable values of this stage, by the module that uses them. Lengths are in line heights. */
export const MARK_THRESHOLDS = {
  brackets: {
    /** Across the line. A taller stroke is a margin mark. */
    minHeight: 0.6,
    maxHeight: 2.5,
    maxWidth: 2,
    /** How far the ends of a bracket point toward its text, on average. */
    minHookLength: 0.04,
    /** Readers mark a longer passage in the margin, so such brackets are no pair. */
    maxLineCount: 12,
    /** The mean of a pair in the `enclosure` map. Printed parentheses stay below it. */
    minPeakProbability: 0.5,
  },

  coveredSpans: {
    /** A span continues over positions with `minProbability`, and over gaps of `maxGap`. */
    minProbability: 0.75,
    maxGap: 0.6,
    /** It needs `minCertainLength` of positions with `certainProbability`. */
    certainProbability: 0.85,
    minCertainLength: 1,
  },

  lineMarks: {
    /** In the maps of marked text, anywhere on a line. Pale highlighter stays far below 0.5. */
    minCandidateProbability: 0.05,
    /** In the same maps, on average along an underline. */
    minSpanProbability: 0.05,
    /** With this anywhere in the map of highlighted text, every line is a candidate. */
    minHighlightProbability: 0.7,
  },

  loops: {
    /** The fraction of an enclosed span that has the stroke above it, and below it. */
    minEdgeRatio: 0.7,
    /** From an enclosed line to the line that its loop seems to underline. */
    maxLineDistance: 2,
    /** The fraction of an underline that must lie along a loop to be its edge. */
    minEdgeOverlap: 0.7,
    /** In the `enclosure` and `marginMark` maps together, where a loop crosses a line. */
    minSideProbability: 0.4,
  },

  marginLines: {
    /** From the text to a mark. */
    maxGap: 4,
    /** The detector may extend a line over a mark that is close to it. */
    maxOverlap: 1,
    /** A shorter line does not show the edge of a column. */
    minColumnWidth: 4,
    /** In reading order, between two lines of one mark. */
    maxSkippedLineCount: 2,
  },

  marginMarks: {
    minHeight: 0.6,
    /** Higher than for other strokes, because no second stroke confirms a margin mark. */
    minPeakProbability: 0.7,
    /** Beside a single line, the stroke could be one of its glyphs or the end of a highlight. */
    minSingleLineProbability: 0.92,
    /** Of a corner, a tick, a star or an arrow. */
    maxSymbolHeight: 3.5,
    maxSlope: 0.25,
    /** How much wider a corner is at one end. */
    minHookLength: 0.2,
    /** The height of a heading over that of the page's median line. */
    minHeadingHeightRatio: 1.15,
  },

  paperEdges: {
    /** Of the band along an edge, at whose borders the paper is compared. */
    bandWidth: 0.8,
    /** The brightness of the paper on one side of a pen line over that on the other. */
    minSideRatio: 0.9,
  },

  strokes: {
    /** A stroke continues over pixels with this probability, so that faint pencil stays whole. */
    minProbability: 0.2,
    /** In map pixels, and even. The map breaks a stroke at sharp bends and where it meets a glyph. */
    maxGapPx: 4,
    /** A tenth of a stroke's pixels need this probability. */
    minPeakProbability: 0.4,
    /** A stroke this near the centerline crosses the line. */
    maxCrossingDepth: 0.15,
    /** How far beyond the ends of a line a bracket or the side of a box may lie. */
    maxEndDistance: 1.5,
    /** A shorter line in a circle is a label in a figure, or a page number. */
    minLineLength: 3,
  },
}
