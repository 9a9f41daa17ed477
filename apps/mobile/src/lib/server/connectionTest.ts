import type { Library } from "@/lib/library/library"

import { checkHealth } from "./client"
import { parseServerAddress } from "./serverAddress"
import { ServerError, type ServerErrorReason } from "./serverError"

export type ConnectionStatus =
  | "connected"
  | "offline"
  | "unreachable"
  | "notMargent"
  | "unhealthy"
  | "wrongPath"
  | "needsHttp"
  | "needsHttps"
  /** A public host that serves only plain http, which the app refuses. */
  | "unencrypted"

/** A host that exists refuses a wrong scheme or path within this time. */
const MAX_REFUSAL_TIME_MS = 10_000

const STATUS_BY_REASON: Partial<Record<ServerErrorReason, ConnectionStatus>> = {
  offline: "offline",
  unreachable: "unreachable",
  timeout: "unreachable",
  notMargent: "notMargent",
  // The API's own 404: a Margent server has no health endpoint under this path.
  refused: "wrongPath",
}

export async function getConnectionStatus(
  { errorLog, network }: Library,
  serverUrl: string,
  signal?: AbortSignal
): Promise<ConnectionStatus> {
  try {
    await checkHealth(network, serverUrl, signal)
    return "connected"
  } catch (error) {
    if (!(error instanceof ServerError)) throw error
    errorLog.recordError("server.checkHealth", error)
    return STATUS_BY_REASON[error.reason] ?? "unhealthy"
  }
}

/** Returns the URLs on the same host that the reader may have meant, each with its diagnosis. */
function listAlternatives(serverUrl: string): { url: string; status: ConnectionStatus }[] {
  const { origin, protocol } = new URL(serverUrl)
  const pathAlternatives =
    origin === serverUrl ? [] : [{ url: origin, status: "wrongPath" as const }]
  if (protocol === "http:") {
    return [
      ...pathAlternatives,
      { url: serverUrl.replace("http:", "https:"), status: "needsHttps" },
    ]
  }
  const url = serverUrl.replace("https:", "http:")
  const status = parseServerAddress(url).isValid ? "needsHttp" : "unencrypted"
  return [...pathAlternatives, { url, status }]
}

/** Like `getConnectionStatus`, but names a wrong scheme or path, which the failure alone hides. */
export async function diagnoseConnection(
  library: Library,
  serverUrl: string
): Promise<ConnectionStatus> {
  const startTimeMs = Date.now()
  const status = await getConnectionStatus(library, serverUrl)
  // A host that does not exist would delay each alternative as much.
  const isHostResponsive = Date.now() - startTimeMs < MAX_REFUSAL_TIME_MS
  if (!isHostResponsive || (status !== "unreachable" && status !== "notMargent")) return status

  for (const alternative of listAlternatives(serverUrl)) {
    const alternativeStatus = await getConnectionStatus(library, alternative.url)
    if (alternativeStatus === "connected" || alternativeStatus === "wrongPath")
      return alternative.status
  }
  return status
}
