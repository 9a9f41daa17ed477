/** The tunable values of this stage, by the module that uses them. */
export const ASSEMBLY_THRESHOLDS = {
  assembleThought: {
    /** Relative to the remark's longest row. A thinner row must read as words. */
    thinRowHeightRatio: 0.6,
    /** In line heights: what must remain of a row after the next word, for it to have ended early. */
    minListShortfall: 1,
    minEarlyEndCount: 2,
  },

  lineBreaks: {
    /** In line heights. Books indent by one em or more. */
    minIndent: 0.55,
    /** In line heights. Ragged-right text leaves less than a long word empty. */
    minLastLineShortfall: 4,
    /** Relative to the usual distance between lines. */
    minParagraphPitchRatio: 1.45,
    /** A running head, a footer and two page numbers may lie between the texts of two pages. */
    maxInterruptionRowCount: 4,
    /** A title and a page number. */
    maxHeadRowCount: 2,
    /** Relative to the usual distance between lines, which varies less on a curved page. */
    minHeadPitchRatio: 1.2,
    /** Relative to the rows around it. A narrower row between two blocks is not body text. */
    minBodyWidthRatio: 0.85,
    /** Of two columns. Perspective narrows the far page of a spread. */
    minColumnWidthRatio: 0.6,
  },

  omissions: {
    /** Between two selections. Few sentences are longer. */
    maxLineCount: 5,
  },

  selectionBoxes: {
    // All in line heights.
    boxHalfHeight: 0.4,
    /** How far the centerline may rise or fall within a box before the box nears the next line. */
    maxCenterlineDrift: 0.3,
    minBoxLength: 0.4,
  },

  textRows: {
    // Rows on each side that show the column's edges and pitch. Perspective changes them further off.
    nearRowCount: 2,
    columnRowCount: 5,
    // All in line heights.
    maxFlushDistance: 0.4,
    /** How far the edge of a justified column moves within `columnRowCount` rows. */
    maxEdgeDrift: 1.5,
    /** A word space, and what a typesetter leaves empty to even out ragged lines. */
    minSpareWidth: 1.5,
  },

  verse: {
    /** Of a stanza's line breaks, the fraction that lies inside a sentence. */
    minInnerBreakRatio: 0.3,
    /** Capitals inside a sentence. Two in a row also start lines of ragged prose. */
    minCapitalCount: 3,
  },
}
