import type { BookSearchResult, DetectResponse, TextResponse } from "@margent/shared"

interface StandInResponses {
  detect: DetectResponse & TextResponse
  excerpt: TextResponse
  thought: TextResponse
  /** A relative `coverUrl` is resolved against the stand-in's own address. */
  books: BookSearchResult[]
}

export const COVER_PATH = "/stand-in/cover.jpg"

// From Walden (1854) by Henry David Thoreau.
const FIRST_LINE = "I went to the woods because I wished to live deliberately,"
const SECOND_LINE = "to front only the essential facts of life."
const SECOND_PASSAGE = "Our life is frittered away by detail."
const MARKED_TEXT = `${FIRST_LINE} ${SECOND_LINE}\n\n${SECOND_PASSAGE}`

export const DEFAULT_RESPONSES: StandInResponses = {
  detect: {
    boxes: [
      { x: 0.12, y: 0.3, w: 0.74, h: 0.03, text: FIRST_LINE, passageIndex: 0 },
      { x: 0.12, y: 0.335, w: 0.54, h: 0.03, text: SECOND_LINE, passageIndex: 0 },
      { x: 0.3, y: 0.6, w: 0.48, h: 0.03, text: SECOND_PASSAGE, passageIndex: 1 },
    ],
    text: MARKED_TEXT,
    pageNumber: null,
  },
  excerpt: { text: MARKED_TEXT },
  thought: { text: "What is essential for me?" },
  books: [
    { externalId: "w1", title: "Walden", author: "Henry David Thoreau", coverUrl: COVER_PATH },
    { externalId: "w2", title: "Walden and Other Writings", author: null, coverUrl: null },
  ],
}
