import { errorResponseSchema, REQUEST_TIMEOUT_MS } from "@margent/shared"
import type { AxiosRequestConfig, AxiosResponse } from "axios"
import type { ZodType } from "zod"

import type { Network } from "@/services/network"

import { ServerError, type ServerErrorReason } from "./serverError"

/** Ends a request natively in the background, where JavaScript timers are paused. */
const NATIVE_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 5000

const INVALID_INPUT_STATUSES = [400, 413, 415]

export interface ServerRequest extends Pick<
  AxiosRequestConfig,
  "method" | "params" | "data" | "headers"
> {
  url: string
  signal?: AbortSignal
}

/** Resolves with any HTTP response. Rejects with a ServerError, or with the reason of `signal`. */
export async function sendRequest(
  network: Network,
  { signal, ...request }: ServerRequest
): Promise<AxiosResponse<unknown>> {
  // Android reports the timeout of axios as a network error, so this timer decides.
  const timeout = new AbortController()
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS)
  try {
    return await network.http.request({
      ...request,
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
      timeout: NATIVE_TIMEOUT_MS,
      validateStatus: () => true,
    })
  } catch (cause) {
    signal?.throwIfAborted()
    if (!(await network.isConnected())) throw new ServerError("offline", { cause })
    throw new ServerError(timeout.signal.aborted ? "timeout" : "unreachable", { cause })
  } finally {
    clearTimeout(timer)
  }
}

function getErrorReason(status: number): ServerErrorReason {
  if (status >= 500) return "serverError"
  if (status === 429) return "rateLimited"
  return INVALID_INPUT_STATUSES.includes(status) ? "invalidInput" : "refused"
}

/** Whether `response` is a 4xx without the API's error body, as another web server would send. */
export function isForeignClientError({ status, data }: AxiosResponse<unknown>): boolean {
  return status >= 400 && status < 500 && !errorResponseSchema.safeParse(data).success
}

/** Returns the validated body. Throws a ServerError for an error status or another body. */
export function parseResponse<Body>(response: AxiosResponse<unknown>, schema: ZodType<Body>): Body {
  if (response.status >= 400) throw new ServerError(getErrorReason(response.status))
  const body = schema.safeParse(response.data)
  if (!body.success) throw new ServerError("notMargent")
  return body.data
}
