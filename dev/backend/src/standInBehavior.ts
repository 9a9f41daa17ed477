import { setTimeout as sleep } from "node:timers/promises"

import type { ErrorResponse } from "@margent/shared"
import type { FastifyReply } from "fastify"
import { z } from "zod"

export const behaviorSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("respond") }),
  z.object({ kind: z.literal("delay"), delayMs: z.int32().min(0) }),
  z.object({ kind: z.literal("refuse") }),
  z.object({ kind: z.literal("error"), statusCode: z.int().min(400).max(599) }),
])

/** `refuse` closes the connection without an HTTP response. */
export type StandInBehavior = z.infer<typeof behaviorSchema>

export interface BehaviorController {
  /** Returns the behavior of the endpoints that have none of their own. */
  getBehavior(): StandInBehavior
  /**
   * Sets the behavior of the endpoint at `path`, or of every endpoint.
   * Requests that are being delayed there continue with the new behavior at once.
   */
  setBehavior(behavior: StandInBehavior, path?: string): void
  /** Delays, refuses or fails the request. It leaves `reply` unsent if the route should respond. */
  applyBehavior(path: string, reply: FastifyReply): Promise<void>
}

export function createBehaviorController(): BehaviorController {
  let defaultBehavior: StandInBehavior = { kind: "respond" }
  const behaviorByPath = new Map<string, StandInBehavior>()
  const activeDelays = new Set<{ path: string; controller: AbortController }>()

  function setBehavior(behavior: StandInBehavior, path?: string): void {
    if (path) {
      behaviorByPath.set(path, behavior)
    } else {
      defaultBehavior = behavior
      behaviorByPath.clear()
    }
    for (const delay of activeDelays) {
      if (!path || delay.path === path) delay.controller.abort()
    }
  }

  async function applyBehavior(path: string, reply: FastifyReply): Promise<void> {
    const behavior = behaviorByPath.get(path) ?? defaultBehavior

    if (behavior.kind === "delay") {
      const delay = { path, controller: new AbortController() }
      const { signal } = delay.controller
      activeDelays.add(delay)
      const isInterrupted = await sleep(behavior.delayMs, false, { signal }).catch(() => true)
      activeDelays.delete(delay)
      if (isInterrupted) await applyBehavior(path, reply)
    } else if (behavior.kind === "refuse") {
      reply.hijack().raw.destroy()
    } else if (behavior.kind === "error") {
      const message = `the stand-in backend is set to return HTTP ${behavior.statusCode}`
      const body: ErrorResponse = { error: { code: "stand_in_error", message } }
      await reply.code(behavior.statusCode).send(body)
    }
  }

  return { getBehavior: () => defaultBehavior, setBehavior, applyBehavior }
}
