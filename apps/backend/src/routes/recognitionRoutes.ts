import { finished } from "node:stream"

import multipart from "@fastify/multipart"
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod"

import type { Limits } from "../config"
import type { Recognizer } from "../recognition/recognizer"
import { assertSameAspectRatio, validateImage } from "./imageValidation"
import { readMultipartForm } from "./multipartForm"
import {
  detectRouteSchema,
  excerptRouteSchema,
  pageRouteSchema,
  thoughtRouteSchema,
} from "./recognitionSchemas"
import { createRequestSignal } from "./requestSignal"
import { createWorkQueue } from "./workQueue"

declare module "fastify" {
  interface FastifyRequest {
    /** Aborts when the client disconnects or the request time limit has passed. */
    workSignal: AbortSignal
  }
}

interface RecognitionRouteOptions {
  recognizer: Recognizer
  limits: Limits
  threadCount: number
}

export const recognitionRoutes: FastifyPluginAsyncZod<RecognitionRouteOptions> = async (
  app,
  { recognizer, limits, threadCount }
) => {
  const queue = createWorkQueue(threadCount, limits)

  await app.register(multipart)
  app.decorateRequest("workSignal")

  app.addHook("preValidation", async (request, reply) => {
    const releaseSlot = queue.acquireSlot()
    finished(reply.raw, releaseSlot)
    request.workSignal = createRequestSignal(reply, limits.maxRequestTimeMs)
    request.body = await readMultipartForm(request, limits.maxUploadBytes, request.workSignal)
  })

  app.post("/recognize/detect", { schema: detectRouteSchema }, async ({ body, workSignal }) => {
    await validateImage(body.image, "image", limits.maxImagePixels)
    return queue.runForegroundTask(() => recognizer.detectMarks(body.image, workSignal), workSignal)
  })

  app.post("/recognize/excerpt", { schema: excerptRouteSchema }, async ({ body, workSignal }) => {
    const { image, mask } = body
    const imageSize = await validateImage(image, "image", limits.maxImagePixels)
    const maskSize = await validateImage(mask, "mask", limits.maxImagePixels)
    assertSameAspectRatio(maskSize, imageSize)
    return queue.runTask(() => recognizer.recognizeExcerpt(image, mask, workSignal), workSignal)
  })

  app.post("/recognize/page", { schema: pageRouteSchema }, async ({ body, workSignal }) => {
    await validateImage(body.image, "image", limits.maxImagePixels)
    return queue.runForegroundTask(
      () => recognizer.recognizePage(body.image, workSignal),
      workSignal
    )
  })

  app.post("/recognize/thought", { schema: thoughtRouteSchema }, async ({ body, workSignal }) => {
    const { image, lang } = body
    await validateImage(image, "image", limits.maxImagePixels)
    return queue.runTask(() => recognizer.recognizeThought(image, lang, workSignal), workSignal)
  })
}
