import cors from "@fastify/cors"
import { type AppOptions, createApp } from "@margent/backend/app"
import type { FastifyInstance } from "fastify"

/** The API with CORS, which the browser preview needs and a phone does not. */
export function createDevApp(options: AppOptions): FastifyInstance {
  const app = createApp(options)
  app.register(cors, { methods: ["GET", "POST", "PUT"], exposedHeaders: ["Retry-After"] })
  return app
}
