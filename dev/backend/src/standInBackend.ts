import type { BookCatalog } from "@margent/backend/books/bookCatalog"
import { type Config, parseConfig } from "@margent/backend/config"
import type { Recognizer } from "@margent/backend/recognition/recognizer"
import { type HandwritingLanguage, INSTALL_ID_HEADER } from "@margent/shared"
import type { FastifyInstance } from "fastify"

import { createDevApp } from "./devApp"
import {
  type BehaviorController,
  createBehaviorController,
  type StandInBehavior,
} from "./standInBehavior"
import { DEFAULT_RESPONSES, type StandInResponses } from "./standInResponses"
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

interface StandInControls extends Pick<BehaviorController, "setBehavior"> {
  /** Replaces the given fixed answers and keeps the others. */
  setResponses(responses: Partial<StandInResponses>): void
}

export interface StandInBackend extends StandInControls {
  url: string
  /** The API requests with valid fields, in order of arrival. */
  requests: RecordedRequest[]
  close(): Promise<void>
}

/** Builds the real HTTP layer around fixed answers. */
export function createStandInApp(
  config: Config,
  onRequest?: (request: RecordedRequest) => void
): StandInControls & { app: FastifyInstance } {
  const responses = { ...DEFAULT_RESPONSES }
  const { getBehavior, setBehavior, applyBehavior } = createBehaviorController()
  // A phone and the preview reach the stand-in under different addresses.
  let latestOrigin = ""

  const recognizer: Recognizer = {
    detectMarks: async () => responses.detect,
    recognizeExcerpt: async () => responses.excerpt,
    recognizeThought: async () => responses.thought,
    close: async () => {},
  }
  const bookCatalog: BookCatalog = {
    searchBooks: async () =>
      responses.books.map(book => ({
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

  return { app, setBehavior, setResponses: changes => Object.assign(responses, changes) }
}

/** Starts a stand-in backend for one test or test worker, on an ephemeral loopback port. */
export async function startStandInBackend({
  behavior = { kind: "respond" },
}: { behavior?: StandInBehavior } = {}): Promise<StandInBackend> {
  const requests: RecordedRequest[] = []
  const config = parseConfig({ LOG_LEVEL: "error" })
  const { app, ...controls } = createStandInApp(config, request => requests.push(request))
  controls.setBehavior(behavior)
  // A browser keeps connections open that would delay the end of the test.
  app.addHook("preClose", async () => app.server.closeAllConnections())

  const url = await app.listen({ host: "127.0.0.1", port: 0 })
  return { ...controls, url, requests, close: () => app.close() }
}
