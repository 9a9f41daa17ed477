import type { BookCatalog } from "@margent/backend/books/bookCatalog"
import { type Config, parseConfig } from "@margent/backend/config"
import type { Recognizer } from "@margent/backend/recognition/recognizer"
import { type HandwritingLanguage, INSTALL_ID_HEADER } from "@margent/shared"
import type { FastifyInstance } from "fastify"

import { createDevApp } from "./devApp"
import { type BehaviorController, createBehaviorController } from "./standInBehavior"
import { DEFAULT_RESPONSES } from "./standInResponses"
import { standInRoutes } from "./standInRoutes"

interface UploadFields {
  image?: Buffer
  mask?: Buffer
  lang?: HandwritingLanguage
}

export interface RecordedRequest extends UploadFields {
  method: string
  path: string
  query: Record<string, string>
  installId?: string
}

type StandInControls = Pick<BehaviorController, "setBehavior">

export interface StandInBackend extends StandInControls {
  url: string
  /** The API requests with valid fields, in order of arrival. */
  requests: RecordedRequest[]
  close(): Promise<void>
}

/** Builds the real HTTP layer around fixed responses. */
export function createStandInApp(
  config: Config,
  onRequest?: (request: RecordedRequest) => void
): StandInControls & { app: FastifyInstance } {
  const { getBehavior, setBehavior, applyBehavior } = createBehaviorController()
  // A phone and the preview reach the stand-in under different addresses.
  let latestOrigin = ""

  const recognizer: Recognizer = {
    detectMarks: async () => DEFAULT_RESPONSES.detect,
    recognizeExcerpt: async () => DEFAULT_RESPONSES.excerpt,
    recognizePage: async () => DEFAULT_RESPONSES.page,
    recognizeThought: async () => DEFAULT_RESPONSES.thought,
    close: async () => {},
  }
  const bookCatalog: BookCatalog = {
    searchBooks: async () =>
      DEFAULT_RESPONSES.books.map(book => ({
        ...book,
        coverUrl: book.coverUrl && new URL(book.coverUrl, latestOrigin).href,
      })),
  }

  const app = createDevApp({ recognizer, bookCatalog, config })
  app.register(standInRoutes, { getBehavior, setBehavior })
  app.addHook("preClose", async () => setBehavior({ kind: "refuse" }))
  app.addHook<{ Body?: UploadFields; Querystring: Record<string, string> }>(
    "preHandler",
    async (request, reply) => {
      const path = request.routeOptions.url ?? request.url
      if (path.startsWith("/stand-in/")) return

      const { method, query, headers, body } = request
      const installId = headers[INSTALL_ID_HEADER.toLowerCase()]?.toString()
      onRequest?.({ method, path, query: { ...query }, installId, ...body })
      await applyBehavior(path, reply)
      latestOrigin = `http://${request.host}`
    }
  )

  return { app, setBehavior }
}

/** Starts a stand-in backend for one test or test worker, on an ephemeral loopback port. */
export async function startStandInBackend(): Promise<StandInBackend> {
  const requests: RecordedRequest[] = []
  const config = parseConfig({ LOG_LEVEL: "error" })
  const { app, setBehavior } = createStandInApp(config, request => requests.push(request))
  // A browser keeps connections open that would delay the end of the test.
  app.addHook("preClose", async () => app.server.closeAllConnections())

  const url = await app.listen({ host: "127.0.0.1", port: 0 })
  return { url, requests, setBehavior, close: () => app.close() }
}
