import {
  detectResponseSchema,
  excerptResponseSchema,
  HANDWRITING_LANGUAGES,
  pageResponseSchema,
  thoughtResponseSchema,
} from "@margent/shared"
import { z } from "zod"

import { describeErrors, type ErrorCode } from "./apiError"

const UPLOAD_ERROR_CODES: ErrorCode[] = [
  "invalid_request",
  "invalid_image",
  "upload_too_large",
  "too_many_parts",
  "too_many_pixels",
  "unsupported_media_type",
  "unsupported_image_format",
  "rate_limited",
  "overloaded",
  "timeout",
]

const fileSchema = z
  .custom<Buffer>(Buffer.isBuffer, {
    error: ({ input }) => `is ${input === undefined ? "missing" : "a text field"}, expected a file`,
  })
  .meta({ type: "string", format: "binary" })

const imageSchema = fileSchema.describe("The page photo: JPEG, PNG or WebP.")

const maskSchema = fileSchema.describe(
  "A PNG with the aspect ratio of the image. White is selected; black or transparent is not."
)

function describeTextField(value: unknown): string {
  if (value === undefined) return "missing"
  return Buffer.isBuffer(value) ? "a file" : JSON.stringify(value)
}

const languageSchema = z
  .enum(HANDWRITING_LANGUAGES, {
    error: ({ input }) =>
      `is ${describeTextField(input)}, expected one of ${HANDWRITING_LANGUAGES.join(", ")}`,
  })
  .describe("The language of the handwriting.")

export const detectRouteSchema = {
  operationId: "detectMarks",
  summary: "Finds the highlighted and underlined passages and the printed page number.",
  consumes: ["multipart/form-data"],
  body: z.object({ image: imageSchema }),
  response: {
    200: detectResponseSchema.describe("The marked passages. No boxes means no marks."),
    ...describeErrors(UPLOAD_ERROR_CODES),
  },
}

export const excerptRouteSchema = {
  operationId: "recognizeExcerpt",
  summary: "Reads the printed text inside the mask.",
  consumes: ["multipart/form-data"],
  body: z.object({ image: imageSchema, mask: maskSchema }),
  response: {
    200: excerptResponseSchema.describe("The text inside the mask, or an empty string."),
    ...describeErrors([...UPLOAD_ERROR_CODES, "mask_mismatch"]),
  },
}

export const pageRouteSchema = {
  operationId: "recognizePage",
  summary: "Reads all the print of the page, so that a client can select words from it.",
  consumes: ["multipart/form-data"],
  body: z.object({ image: imageSchema }),
  response: {
    200: pageResponseSchema.describe("The print with its words and sentences."),
    ...describeErrors(UPLOAD_ERROR_CODES),
  },
}

export const thoughtRouteSchema = {
  operationId: "recognizeThought",
  summary: "Reads the handwriting on the page, without the printed text.",
  consumes: ["multipart/form-data"],
  body: z.object({ image: imageSchema, lang: languageSchema }),
  response: {
    200: thoughtResponseSchema.describe("The handwriting, or an empty string."),
    ...describeErrors(UPLOAD_ERROR_CODES),
  },
}
