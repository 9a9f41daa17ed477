import { errorResponseSchema } from "@margent/shared"

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_image: 400,
  mask_mismatch: 400,
  not_found: 404,
  upload_too_large: 413,
  too_many_parts: 413,
  too_many_pixels: 413,
  unsupported_media_type: 415,
  unsupported_image_format: 415,
  rate_limited: 429,
  internal_error: 500,
  book_search_failed: 502,
  overloaded: 503,
  timeout: 503,
} as const

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE

/** An error whose `message` is sent to the client. */
export class ApiError extends Error {
  readonly statusCode: number

  constructor(
    readonly code: ErrorCode,
    message: string
  ) {
    super(message)
    this.name = "ApiError"
    this.statusCode = STATUS_BY_ERROR_CODE[code]
  }
}

const ERROR_CONTENT = { "application/json": { schema: errorResponseSchema.meta({ id: "Error" }) } }

type ErrorResponseSchemas = Record<number, { description: string; content: typeof ERROR_CONTENT }>

/** Returns the response schemas of a route that can fail with `errorCodes`, by HTTP status. */
export function describeErrors(errorCodes: ErrorCode[]): ErrorResponseSchemas {
  const schemas: ErrorResponseSchemas = {}
  for (const statusCode of new Set(errorCodes.map(code => STATUS_BY_ERROR_CODE[code]))) {
    const codes = errorCodes.filter(code => STATUS_BY_ERROR_CODE[code] === statusCode)
    schemas[statusCode] = { description: codes.join(", "), content: ERROR_CONTENT }
  }
  return schemas
}
