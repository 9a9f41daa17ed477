import { finished } from "node:stream"

import type { FastifyReply } from "fastify"

import { ApiError } from "./apiError"

/**
 * Returns a signal that aborts when the client disconnects or `timeoutMs` has passed.
 * Fastify's `request.signal` is unusable for uploads: it aborts as soon as the body has been read.
 */
export function createRequestSignal(reply: FastifyReply, timeoutMs: number): AbortSignal {
  const controller = new AbortController()
  const timer = setTimeout(() => {
    controller.abort(new ApiError("timeout", `request exceeds the time limit of ${timeoutMs} ms`))
  }, timeoutMs)

  finished(reply.raw, prematureCloseError => {
    clearTimeout(timer)
    if (prematureCloseError) controller.abort()
  })
  return controller.signal
}
