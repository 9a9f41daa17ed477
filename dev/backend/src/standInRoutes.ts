import type { FastifyPluginAsync } from "fastify"
import sharp from "sharp"
import { z } from "zod"

import { type BehaviorController, behaviorSchema } from "./standInBehavior"
import { COVER_PATH } from "./standInResponses"

const COVER_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="400" height="600">
    <rect width="400" height="600" fill="#e9e2cf"/>
    <circle cx="280" cy="170" r="56" fill="#d99a3d"/>
    <path d="M0 400 70 220 130 370 190 270 250 380 330 250 400 400Z" fill="#2f5140"/>
    <rect y="400" width="400" height="200" fill="#4d7f8c"/>
  </svg>`

const behaviorRequestSchema = behaviorSchema.and(z.object({ path: z.string().optional() }))

/** The endpoints that only the stand-in has. Its behavior does not apply to them. */
export const standInRoutes: FastifyPluginAsync<Omit<BehaviorController, "applyBehavior">> = async (
  app,
  { getBehavior, setBehavior }
) => {
  // Every body is JSON, so `curl -d` works without a Content-Type header.
  app.addContentTypeParser("*", { parseAs: "string" }, app.getDefaultJsonParser("error", "error"))

  app.get("/stand-in/behavior", async () => getBehavior())

  app.put<{ Body: z.infer<typeof behaviorRequestSchema> }>(
    "/stand-in/behavior",
    { schema: { body: behaviorRequestSchema } },
    async ({ body }) => {
      setBehavior(body, body.path)
      return body
    }
  )

  app.get(COVER_PATH, (_request, reply) => {
    reply.type("image/jpeg")
    return sharp(Buffer.from(COVER_SVG)).jpeg().toBuffer()
  })
}
