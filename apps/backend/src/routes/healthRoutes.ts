import { healthResponseSchema } from "@margent/shared"
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod"

export const healthRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    "/health",
    {
      config: { rateLimit: false },
      logLevel: "silent",
      schema: {
        operationId: "getHealth",
        summary: "Identifies the service. It responds once the models are loaded.",
        response: { 200: healthResponseSchema.describe("The service is ready.") },
      },
    },
    () => ({ service: "margent" as const })
  )
}
