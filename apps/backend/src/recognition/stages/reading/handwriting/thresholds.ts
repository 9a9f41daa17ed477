/** The tunable values of handwriting reading, by the module that uses them. Scores are in nats. */
export const HANDWRITING_THRESHOLDS = {
  beamSearch: {
    beamWidth: 24,
    /** A beam this far behind the best one does not recover. */
    maxScoreGap: 12,
  },

  decodePasses: {
    letterInkBonus: 1,
    /** A Han character adds to the legibility above a probability of 0.6. */
    hanInkBonus: 0.5,
  },

  orientRows: {
    /** This many of the longest rows are read, each for at most this many line heights. */
    sampleCount: 2,
    maxSampleLength: 6,
    /** In confident glyphs: the prior of a level, rightward row over its reverse. */
    uprightLead: 3,
    /** Below this lead, and for a steep row, both directions are read in full. */
    minFirstPassLead: 2,
  },

  rankHypotheses: {
    /** A pass loses its influence on a text that it scores this far below another pass. */
    disagreementScale: 20,
    /** For each Han character that continues a word of the dictionary. */
    chineseWordBonus: 2,
    /** The characters on each side of a text that such a word can span. */
    chineseContextLength: 3,
  },

  readRemarks: {
    // Of the row's height, for the passes after the first. A tall strip keeps tall letters.
    latinHeightRatio: 1.25,
    accurateHeightRatios: [1, 1.4],
    /** The time steps of one page that are reread: about 240 words. */
    maxAccurateStepCount: 3500,
    /** Less confident readings are scribbles, or writing in a script that `language` excludes. */
    minReadingConfidence: 0.1,
    minLegibility: 0.5,
    /** A reading this confident is writing even if its words are unknown. */
    minCertainConfidence: 0.6,
    /** Stray strokes are read as digits more often than as letters. */
    minNumberConfidence: 0.5,
  },

  recognizePass: {
    /** Fewer time steps for each letter suggest a row that is too tall, so a tighter one is tried. */
    minLetterStepCount: 2.1,
    tightHeightRatio: 0.7,
    /** Keeps the parts of a wide character together. */
    chineseWidthScale: 0.8,
    // Of a Latin strip for the accurate recognizer.
    minWidthScale: 0.8,
    maxWidthScale: 4,
    /** A Han character takes the room of about two letters. */
    minHanRatio: 1 / 3,
    confidenceExponent: 3,
  },

  textPrefix: {
    /** Weight of the language model's log probability against the recognizers'. */
    languageWeight: 0.82,
    /** These offset the language model's cost, which would favor dropping letters and words. */
    letterBonus: 1.95,
    wordBonus: 1.8,
    /** For a word that adjoins a digit, or follows punctuation, without a space. */
    missingSpacePenalty: 2,
    /** Digits are outside the language model, and would otherwise be cheaper than any word. */
    digitPenalty: 1.2,
  },

  wordConfidence: {
    /** Divides the scores, which are overconfident. */
    temperature: 1.5,
    /** The beam search lists no competitor that is further behind. */
    maxMargin: 7,
    // A logistic regression, fitted to the words of degraded GNHK lines and of real notes.
    bias: 0.5,
    marginWeight: 0.66,
    priorShiftWeight: 0.08,
    fitWeight: 0.35,
    minConfidence: 0.8,
  },
}
