import { skipToken, useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/queries"
import { useLibrary } from "@/lib/library/LibraryContext"

import { type ConnectionStatus, diagnoseConnection, getConnectionStatus } from "./connectionTest"
import { getConsentedServerUrl, getServerUrl } from "./serverUrl"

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
  const library = useLibrary()
  const serverUrl = useConsentedServerUrl()
  const { data } = useQuery({
    queryKey: ["connectionStatus", serverUrl],
    queryFn:
      isActive && serverUrl !== null
        ? ({ signal }) => getConnectionStatus(library, serverUrl, signal)
        : skipToken,
    networkMode: "always",
    gcTime: 0,
    retry: false,
  })
  return data ?? null
}

/** The test that the reader starts, which needs no consent. */
export function useConnectionTest(): UseMutationResult<ConnectionStatus, Error, string> {
  const library = useLibrary()
  return useMutation({
    mutationFn: (serverUrl: string) => diagnoseConnection(library, serverUrl),
    networkMode: "always",
  })
}
