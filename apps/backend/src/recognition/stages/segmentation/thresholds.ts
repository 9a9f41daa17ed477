/** The tunable values of this stage, by the module that uses them. */
export const SEGMENTATION_THRESHOLDS = {
  segmentPage: {
    /** Keeps the pencil lines of a two-page spread. The network's time is proportional to it. */
    inputPixelCount: 900_000,
    /** A small image is mostly a cropped line, whose writing would outgrow the trained sizes. */
    maxEnlargement: 1.5,
  },
}
