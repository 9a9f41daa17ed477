/** The tunable values of this stage, by the module that uses them. */
export const DETECTION_THRESHOLDS = {
  band: {
    /** Relative to the image's long edge. On a whole page this is about three lines. */
    marginRatio: 0.07,
    /** In line heights: the margin that holds a whole line when only its underline is enclosed. */
    minMargin: 1.4,
    /** A larger band saves less time than a second detection of the whole image may cost. */
    maxAreaRatio: 0.75,
  },

  detectLines: {
    /** Separates the lines of a two-page spread. The detector's time grows with its square. */
    defaultLongEdgePx: 960,
    /** In pixels of the detector's input. It misses and merges thinner lines. */
    minDetectedLineHeightPx: 12,
    /** Bounds the detector's memory. */
    smallPrintLongEdgePx: 1600,
  },

  refineCenterline: {
    // Both in line heights.
    /** The band that is searched, which adds room for glyphs that have left the line's own. */
    searchHeight: 1.25,
    /** Long enough that ascenders and descenders average out. */
    windowLength: 4,

    rowCount: 30,
    widthScale: 0.5,
    maxShiftRowCount: 5,
    /** A window must match this much better when shifted, so that blank paper moves nothing. */
    minMatchGain: 1.02,
  },

  runDetector: {
    /** Smaller cores are noise. */
    minCorePixelCount: 10,
  },

  splitMergedComponents: {
    /** Relative to the usual thickness. A thicker cross section passes through two lines. */
    maxThicknessRatio: 1.5,
    /** Bridges between lines are mostly less certain than this, and the lines themselves more. */
    minLineProbability: 0.45,
    /** In core thicknesses: the length over which two branches must run side by side. */
    minBranchLength: 5,
  },

  traceLine: {
    /** A core whose length is below this multiple of its thickness has no direction of its own. */
    minElongation: 2,
    /** Distance between centerline points, in core thicknesses. Shorter steps follow single glyphs. */
    pointSpacing: 4,
  },
}
