import { once } from "node:events"

import { errorCodes, type FastifyRequest } from "fastify"

import { ApiError } from "./apiError"

/** The app sends at most two parts. */
export const MAX_PART_COUNT = 8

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
  assertUploadSize(Number(request.headers["content-length"] ?? 0), maxBytes)

  try {
    return await Promise.race([readParts(request, maxBytes), rejectOnAbort(signal)])
  } catch (error) {
    // Many clients read no response before their upload has ended, so discard the rest of it.
    request.raw.unpipe().resume()
    throw convertParserError(error, request)
  }
}

async function readParts(request: FastifyRequest, maxBytes: number): Promise<Form> {
  const limits = { parts: MAX_PART_COUNT, fieldSize: MAX_TEXT_FIELD_BYTES, fileSize: Infinity }
  const form: Form = {}
  let byteCount = 0

  async function readFile(file: AsyncIterable<Buffer>): Promise<Buffer> {
    const chunks: Buffer[] = []
    for await (const chunk of file) {
      byteCount += chunk.length
      assertUploadSize(byteCount, maxBytes)
      chunks.push(chunk)
    }
    return Buffer.concat(chunks)
  }

  for await (const part of request.parts({ limits })) {
    if (part.fieldname in form) {
      throw new ApiError("invalid_request", `${part.fieldname} must be given exactly once`)
    }
    form[part.fieldname] = part.type === "file" ? await readFile(part.file) : part.value
  }
  return form
}

function assertUploadSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new ApiError("upload_too_large", `upload exceeds the limit of ${maxBytes} bytes`)
  }
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, "abort")
  throw signal.reason
}

function convertParserError(error: unknown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof request.server.multipartErrors.PartsLimitError) {
    return new ApiError("too_many_parts", `upload exceeds the limit of ${MAX_PART_COUNT} parts`)
  }
  return new ApiError("invalid_request", `multipart body is malformed or truncated (${error})`)
}
