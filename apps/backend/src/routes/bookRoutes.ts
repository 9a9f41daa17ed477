import { bookSearchResponseSchema, MAX_TITLE_LENGTH } from "@margent/shared"
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod"
import { z } from "zod"

import type { BookCatalog } from "../books/bookCatalog"
import { describeErrors } from "./apiError"

const querySchema = z.object({
  title: z
    .string("must be given exactly once")
    .trim()
    .min(1, "is empty")
    .max(MAX_TITLE_LENGTH, `exceeds the limit of ${MAX_TITLE_LENGTH} characters`)
    .describe("A title, or an ISBN-10 or ISBN-13 with or without hyphens."),
})

export const bookRoutes: FastifyPluginAsyncZod<{ bookCatalog: BookCatalog }> = async (
  app,
  { bookCatalog }
) => {
  app.get(
    "/books/search",
    {
      schema: {
        operationId: "searchBooks",
        summary: "Finds books in Open Library.",
        querystring: querySchema,
        response: {
          200: bookSearchResponseSchema.describe("The matching books, best match first."),
          ...describeErrors(["invalid_request", "rate_limited", "book_search_failed"]),
        },
      },
    },
    request => bookCatalog.searchBooks(request.query.title)
  )
}
