/** The tunable values of handwriting reading, by the module that uses them. Scores are in nats. */
export const HANDWRITING_THRESHOLDS = {
  beamSearch: {
    beamWidth: 24,
    /** A beam this far behind the best one does not recover. */
    maxScoreGap: 12,
  },

  decodePasses: {
    /** Of the accurate pass and the first pass. */
    passWeights: [1.2, 0.9],
    /** A pass loses its influence on a text that it scores this far below another pass. */
    disagreementScale: 20,
  },

  orientRows: {
    /** This many of the longest rows are read, each for at most this many line heights. */
    sampleCount: 2,
    maxSampleLength: 6,
    /** In confident glyphs: the prior of a level, rightward row over its reverse. */
    uprightLead: 3,
    /** Below this lead, the accurate recognizer also reads both directions. */
    minFirstPassLead: 2,
  },

  readRemarks: {
    /** The accurate recognizer's time steps for one page: about 12 CPU seconds, or 240 words. */
    maxAccurateStepCount: 3500,
    /** Less confident readings are scribbles, or writing in a script that `language` excludes. */
    minReadingConfidence: 0.1,
    /** Stray strokes are read as digits more often than as letters. */
    minNumberConfidence: 0.5,
  },

  recognizePass: {
    /** In strip columns. Unstretched letters are often narrower than a time step. */
    characterWidthPx: 21,
    initialWidthScale: 1.9,
    minWidthScale: 1.2,
    maxWidthScale: 4.2,
    /** A less confident reading has dropped characters, so it never narrows the strip. */
    minCountConfidence: 0.8,
    widthScaleTolerance: 0.1,
    maxReadingCount: 3,
    /** A Han character takes the room of about two letters. */
    minHanRatio: 1 / 3,
    confidenceExponent: 3,
  },

  textPrefix: {
    /** Weight of the language model's log probability against the recognizers'. */
    languageWeight: 0.95,
    /** These offset the language model's cost, which would favor dropping letters and words. */
    letterBonus: 2.15,
    wordBonus: 2,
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
    // A logistic regression, fitted to the words of held-out GNHK pages.
    marginWeight: 0.78,
    priorShiftWeight: 0.19,
    minConfidence: 0.7,
  },
}
