/** The tunable values of this stage, by the module that uses them. */
export const ASSEMBLY_THRESHOLDS = {
  lineBreaks: {
    /** In line heights. Books indent by one em or more. */
    minIndent: 0.55,
    /** In line heights. Ragged-right text leaves less than a long word empty. */
    minLastLineShortfall: 4,
    /** Relative to the usual distance between lines. */
    minParagraphPitchRatio: 1.45,
    /** A running head, a footer and two page numbers may lie between the texts of two pages. */
    maxLineCountBetweenBlocks: 4,
    /** Lines on each side from which the usual distance is taken. Perspective changes it further off. */
    pitchWindowLineCount: 4,
    /** Relative to the selected lines. A narrower line between two blocks is not body text. */
    minBodyWidthRatio: 0.85,
  },

  selectionBoxes: {
    // All in line heights.
    boxHalfHeight: 0.4,
    /** How far the centerline may rise or fall within a box before the box nears the next line. */
    maxCenterlineDrift: 0.3,
    minBoxLength: 0.4,
  },
}
