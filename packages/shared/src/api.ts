import { z } from "zod"

import { MAX_PAGE_NUMBER, MIN_PAGE_NUMBER } from "./limits"

export const INSTALL_ID_HEADER = "X-Install-Id"

export const HANDWRITING_LANGUAGES = ["zh", "en", "mixed"] as const
export type HandwritingLanguage = (typeof HANDWRITING_LANGUAGES)[number]

const normalizedCoordinateSchema = z.number().min(0).max(1)

/** Part of a marked line, as fractions of the uploaded image's width and height. */
export const detectedBoxSchema = z.object({
  x: normalizedCoordinateSchema,
  y: normalizedCoordinateSchema,
  w: normalizedCoordinateSchema,
  h: normalizedCoordinateSchema,
  text: z.string(),
  passageIndex: z.int().min(0).optional().describe("Boxes of one marked passage share an index."),
})
export type DetectedBox = z.infer<typeof detectedBoxSchema>

export const detectResponseSchema = z.object({
  boxes: z.array(detectedBoxSchema).describe("In reading order."),
  text: z.string().optional().describe("The marked passages, assembled as an excerpt."),
  pageNumber: z
    .int()
    .min(MIN_PAGE_NUMBER)
    .max(MAX_PAGE_NUMBER)
    .nullish()
    .describe("The printed page number, or null when in doubt."),
})
export type DetectResponse = z.infer<typeof detectResponseSchema>

export const textResponseSchema = z.object({ text: z.string() })
export type TextResponse = z.infer<typeof textResponseSchema>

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
