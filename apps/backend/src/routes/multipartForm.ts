import { once } from "node:events"
import type { Readable } from "node:stream"

import { errorCodes, type FastifyRequest } from "fastify"

import { ApiError } from "./apiError"

/** The app sends at most two parts. */
const MAX_PART_COUNT = 8

/** The longest value of the only text field, `lang`, has five bytes. */
const MAX_TEXT_FIELD_BYTES = 64

/** A Buffer for each file part and a value for each text part, by field name. */
type Form = Record<string, unknown>

/** Reads a multipart body of at most `maxBytes` into memory. */
export async function readMultipartForm(
  request: FastifyRequest,
  maxBytes: number,
  signal: AbortSignal
): Promise<Form> {
  if (!request.isMultipart()) throw new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()
  if (Number(request.headers["content-length"]) > maxBytes) throw createSizeError(maxBytes)

  try {
    return await Promise.race([
      readParts(request),
      rejectOnByteLimit(request.raw, maxBytes),
      rejectOnAbort(signal),
    ])
  } catch (error) {
    // Many clients read no response before their upload has ended, so discard the rest of it.
    request.raw.unpipe().resume()
    throw convertParserError(error, request)
  }
}

async function readParts(request: FastifyRequest): Promise<Form> {
  const limits = { parts: MAX_PART_COUNT, fieldSize: MAX_TEXT_FIELD_BYTES, fileSize: Infinity }
  const form: Form = {}
  for await (const part of request.parts({ limits })) {
    if (part.fieldname in form) {
      throw new ApiError("invalid_request", `${part.fieldname} must be given exactly once`)
    }
    form[part.fieldname] = part.type === "file" ? await part.toBuffer() : part.value
  }
  return form
}

/** A chunked upload has no Content-Length, and the parser limits only single parts. */
function rejectOnByteLimit(body: Readable, maxBytes: number): Promise<never> {
  return new Promise((_resolve, reject) => {
    let byteCount = 0
    body.on("data", (chunk: Buffer) => {
      byteCount += chunk.length
      if (byteCount > maxBytes) reject(createSizeError(maxBytes))
    })
  })
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, "abort")
  throw signal.reason
}

function createSizeError(maxBytes: number): ApiError {
  return new ApiError("upload_too_large", `upload exceeds the limit of ${maxBytes} bytes`)
}

function convertParserError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof request.server.multipartErrors.PartsLimitError) {
    return new ApiError("too_many_parts", `upload exceeds the limit of ${MAX_PART_COUNT} parts`)
  }
  return new ApiError("invalid_request", `multipart body is malformed or truncated (${error})`)
}
