/** Longest edge of an image that the app stores or uploads. */
export const MAX_IMAGE_EDGE_PX = 2000

export const MIN_PAGE_NUMBER = 1
export const MAX_PAGE_NUMBER = 9999

export const MAX_TITLE_LENGTH = 200

/** Other readings of one low-confidence word. */
export const MAX_ALTERNATIVE_COUNT = 3

/** The app aborts a request after this time, so the backend must respond before it. */
export const REQUEST_TIMEOUT_MS = 30_000
