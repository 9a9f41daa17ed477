/** The tunable values of this stage, by the module that uses them. */
export const MARK_CLASSIFICATION_THRESHOLDS = {
  findPageMarks: {
    /** Side lines are usually on the right, so the left side needs this multiple of its evidence. */
    minLeftSideRatio: 2,
  },

  markFeatures: {
    /** Pixels at least this bright, relative to the brightest of their block, count as its paper. */
    minPaperBrightnessRatio: 0.93,
    /** The margins of a fully highlighted line still hold this many unmarked blocks. */
    unmarkedBlockCount: 3,
  },

  markSpans: {
    // Five steps are one line height, which is about one Chinese character or two letters.
    /** A pen that skips leaves a shorter gap than a word that is left out. */
    maxGapStepCount: 3,
    /** A stroke that leaves the strip and has this many steps of a printed rule is that rule. */
    maxRuleStepCount: 5,
    /** A span needs `stepCount` steps that are marked with at least `probability`. */
    candidateEvidence: { stepCount: 4, probability: 0.8 },
    certainEvidence: { stepCount: 6, probability: 0.97 },
  },

  paperColor: {
    /** In line heights beyond each end of a line, where even a fully highlighted page is unmarked. */
    marginDistances: [1, 1.4, 1.8],
    /** Fractions of a line's length, for photos that crop the margins. */
    innerPositions: [0.2, 0.4, 0.6, 0.8],
  },
}
