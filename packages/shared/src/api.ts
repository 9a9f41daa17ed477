import { z } from "zod"

import { MAX_ALTERNATIVE_COUNT, MAX_PAGE_NUMBER, MIN_PAGE_NUMBER } from "./limits"

export const INSTALL_ID_HEADER = "X-Install-Id"

export const HANDWRITING_LANGUAGES = ["zh", "en", "mixed"] as const
export type HandwritingLanguage = (typeof HANDWRITING_LANGUAGES)[number]

const normalizedCoordinateSchema = z.number().min(0).max(1)

/** Fractions of the uploaded image's width and height. */
const normalizedBoxSchema = z.object({
  x: normalizedCoordinateSchema,
  y: normalizedCoordinateSchema,
  w: normalizedCoordinateSchema,
  h: normalizedCoordinateSchema,
})

const textRangeSchema = z.object({
  start: z.int().min(0).describe("The UTF-16 offset of the first character in `text`."),
  end: z.int().min(0).describe("The UTF-16 offset after the last character in `text`."),
})
export type TextRange = z.infer<typeof textRangeSchema>

/** Part of a marked line. */
export const detectedBoxSchema = normalizedBoxSchema.extend({
  text: z.string(),
  passageIndex: z.int().min(0).optional().describe("Boxes of one marked passage share an index."),
})
export type DetectedBox = z.infer<typeof detectedBoxSchema>

/** A range of a response's `text`, with its position in the image. */
export const textRegionSchema = textRangeSchema.extend(normalizedBoxSchema.shape)
export type TextRegion = z.infer<typeof textRegionSchema>

export const recognizedWordSchema = textRegionSchema.extend({
  isLowConfidence: z.boolean(),
  alternatives: z
    .array(z.string())
    .max(MAX_ALTERNATIVE_COUNT)
    .describe("Other readings of a low-confidence word, the most probable first."),
})
export type RecognizedWord = z.infer<typeof recognizedWordSchema>

const wordsSchema = z
  .array(recognizedWordSchema)
  .describe(
    "In the order of `text`, without the punctuation around them. Each Han character or kana is a word. " +
      "A word that is divided between two lines has one entry for each part."
  )

const hasUnreadableTextSchema = z
  .boolean()
  .describe("Print in a script that the models lack was left out of `text`.")

// The app accepts a response without the optional fields, because the reader chooses the server.
export const textResponseSchema = z.object({ text: z.string(), words: wordsSchema.optional() })
export type TextResponse = z.infer<typeof textResponseSchema>

export const detectResponseSchema = z.object({
  boxes: z.array(detectedBoxSchema).describe("In reading order."),
  text: z.string().optional().describe("The marked passages, assembled as an excerpt."),
  pageNumber: z
    .int()
    .min(MIN_PAGE_NUMBER)
    .max(MAX_PAGE_NUMBER)
    .nullish()
    .describe("The printed page number, or null when in doubt or for a Roman numeral."),
  pageLabel: z.string().nullish().describe('The page number as printed, such as "91" or "xiv".'),
  passages: z
    .array(textRangeSchema)
    .optional()
    .describe("The range of each passage in `text`, by `passageIndex`."),
  words: wordsSchema.optional(),
  hasUnreadableText: hasUnreadableTextSchema.optional(),
})
export type DetectResponse = z.infer<typeof detectResponseSchema>

export const excerptResponseSchema = textResponseSchema.extend({
  hasUnreadableText: hasUnreadableTextSchema.optional(),
})
export type ExcerptResponse = z.infer<typeof excerptResponseSchema>

export const thoughtResponseSchema = textResponseSchema.extend({
  remarks: z.array(textRegionSchema).optional().describe("One for each paragraph of `text`."),
})
export type ThoughtResponse = z.infer<typeof thoughtResponseSchema>

export const pageResponseSchema = z.object({
  text: z.string().describe("All the print of the page, in reading order."),
  words: wordsSchema,
  sentences: z.array(textRangeSchema).describe("With their punctuation, in the order of `text`."),
  hasUnreadableText: hasUnreadableTextSchema,
})
export type PageResponse = z.infer<typeof pageResponseSchema>

const bookSearchResultSchema = z.object({
  externalId: z.string(),
  title: z.string(),
  author: z.string().nullable(),
  coverUrl: z.url({ protocol: /^https?$/ }).nullable(),
})
export type BookSearchResult = z.infer<typeof bookSearchResultSchema>

export const bookSearchResponseSchema = z.array(bookSearchResultSchema)

export const healthResponseSchema = z.object({ service: z.literal("margent") })

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
})
export type ErrorResponse = z.infer<typeof errorResponseSchema>
