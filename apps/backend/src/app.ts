import rateLimit from "@fastify/rate-limit"
import swagger from "@fastify/swagger"
import fastify, { type FastifyInstance } from "fastify"
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod"

import packageJson from "../package.json" with { type: "json" }
import type { BookCatalog } from "./books/bookCatalog"
import type { Config } from "./config"
import { createLoggerOptions, type LogStream } from "./logging"
import type { Recognizer } from "./recognition/recognizer"
import { ApiError } from "./routes/apiError"
import { bookRoutes } from "./routes/bookRoutes"
import { formatValidationErrors, sendError, sendNotFound } from "./routes/errorHandler"
import { healthRoutes } from "./routes/healthRoutes"
import { recognitionRoutes } from "./routes/recognitionRoutes"

/** How long the rest of a rejected upload is read and discarded, so the client gets the error. */
const UPLOAD_DRAIN_TIME_MS = 10_000

export interface AppOptions {
  recognizer: Recognizer
  bookCatalog: BookCatalog
  config: Config
  /** Receives the log lines instead of standard output. */
  logStream?: LogStream
}

/** Builds the HTTP API. Closing it finishes the requests in flight, then closes `recognizer`. */
export function createApp({
  recognizer,
  bookCatalog,
  config,
  logStream,
}: AppOptions): FastifyInstance {
  const { limits } = config
  const app = fastify({
    logger: createLoggerOptions(config.logLevel, logStream),
    trustProxy: config.trustedProxies,
    http: { headersTimeout: limits.maxRequestTimeMs },
    requestTimeout: limits.maxRequestTimeMs + UPLOAD_DRAIN_TIME_MS,
    return503OnClosing: false,
    schemaErrorFormatter: formatValidationErrors,
    frameworkErrors: sendError,
  })

  app.setValidatorCompiler(validatorCompiler)
  app.setSerializerCompiler(serializerCompiler)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler(sendNotFound)
  app.removeAllContentTypeParsers()

  app.register(swagger, {
    openapi: { openapi: "3.1.0", info: { title: "Margent API", version: packageJson.version } },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  })
  app.register(rateLimit, {
    max: limits.maxRequestsPerMinute,
    timeWindow: "1 minute",
    errorResponseBuilder: (_request, { max }) =>
      new ApiError("rate_limited", `client address exceeds the limit of ${max} requests a minute`),
  })

  app.register(healthRoutes)
  app.register(recognitionRoutes, { recognizer, limits, threadCount: config.threadCount })
  app.register(bookRoutes, { bookCatalog })

  app.addHook("onSend", async (_request, reply) => {
    // A connection kept alive after its last response would delay the shutdown.
    if (!app.server.listening) reply.header("Connection", "close")
  })
  app.addHook("onClose", () => recognizer.close())
  return app
}
