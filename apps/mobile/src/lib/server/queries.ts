import { skipToken, useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/queries"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { Network } from "@/services/network"

import { checkHealth } from "./client"
import { ServerError } from "./serverError"
import { getConsentedServerUrl, getServerUrl } from "./serverUrl"

export type ConnectionStatus = "connected" | "offline" | "unreachable" | "notMargent" | "unhealthy"

async function testConnection(
  network: Network,
  serverUrl: string,
  signal?: AbortSignal
): Promise<ConnectionStatus> {
  try {
    await checkHealth(network, serverUrl, signal)
    return "connected"
  } catch (error) {
    if (!(error instanceof ServerError)) throw error
    if (error.reason === "offline" || error.reason === "notMargent") return error.reason
    return error.reason === "unreachable" || error.reason === "timeout"
      ? "unreachable"
      : "unhealthy"
  }
}

export function useServerUrl(): string | null {
  const library = useLibrary()
  return useDatabaseQuery(["serverUrl"], () => getServerUrl(library))
}

export function useConsentedServerUrl(): string | null {
  const library = useLibrary()
  return useDatabaseQuery(["consentedServerUrl"], () => getConsentedServerUrl(library))
}

/** Checks the server whenever `isActive` becomes true. Without consent it sends nothing. */
export function useConnectionStatus(isActive: boolean): ConnectionStatus | null {
  const { network } = useLibrary()
  const serverUrl = useConsentedServerUrl()
  const { data } = useQuery({
    queryKey: ["connectionStatus", serverUrl],
    queryFn:
      isActive && serverUrl !== null
        ? ({ signal }) => testConnection(network, serverUrl, signal)
        : skipToken,
    networkMode: "always",
    gcTime: 0,
    retry: false,
  })
  return data ?? null
}

/** The test that the reader starts, which needs no consent. */
export function useConnectionTest(): UseMutationResult<ConnectionStatus, Error, string> {
  const { network } = useLibrary()
  return useMutation({
    mutationFn: (serverUrl: string) => testConnection(network, serverUrl),
    networkMode: "always",
  })
}
