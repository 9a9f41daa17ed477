import type { ErrorResponse } from "@margent/shared"
import {
  errorCodes,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifySchemaValidationError,
} from "fastify"

import { BookCatalogError } from "../books/bookCatalog"
import { ImageDecodeError } from "../recognition/recognizer"
import { ApiError } from "./apiError"

/** Equals the delay of the app's first retry. */
const RETRY_AFTER_SECONDS = 5

/** Sends any error as the API's error body. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertToApiError(error)

  if (reply.raw.destroyed) request.log.info("client disconnected")
  else if (code === "internal_error") request.log.error({ err: error }, "request failed")
  else if (statusCode >= 500) request.log.warn({ code }, message)

  if (statusCode === 503) reply.header("Retry-After", RETRY_AFTER_SECONDS)
  reply.code(statusCode).send({ error: { code, message } } satisfies ErrorResponse)
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
  const message = `no endpoint matches ${request.method} ${request.url}`
  sendError(new ApiError("not_found", message), request, reply)
}

/** Prefixes each schema message with its field name: "lang is missing, expected …". */
export function formatValidationErrors(errors: FastifySchemaValidationError[]): Error {
  const messages = errors.map(error => `${error.instancePath.slice(1)} ${error.message}`)
  return new ApiError("invalid_request", messages.join("; "))
}

function convertToApiError(error: FastifyError): ApiError {
  const { statusCode = 500, message } = error
  if (error instanceof ApiError) return error
  if (error instanceof ImageDecodeError) return new ApiError("invalid_image", message)
  if (error instanceof BookCatalogError) return new ApiError("book_search_failed", message)
  if (error instanceof errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE) {
    return new ApiError("unsupported_media_type", "Content-Type must be multipart/form-data")
  }
  if (statusCode < 500) return new ApiError("invalid_request", message)
  return new ApiError("internal_error", "the server failed to process the request")
}
