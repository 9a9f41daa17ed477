import type { DetectResponse } from "@margent/shared"
import { skipToken, useQuery } from "@tanstack/react-query"

import { useLibrary } from "@/lib/library/LibraryContext"

import { requestDetection } from "./scanDetections"
import { useHasConsent } from "./useConsent"
import { useIsConnected } from "./useIsConnected"

export type DetectionStatus = "off" | "running" | "offline" | "failed" | "done"

export interface Detection {
  status: DetectionStatus
  result: DetectResponse | null
  retry: () => void
}

/**
 * Detects the marks in `image` for the open Mask screen, outside the job queue. It starts again by
 * itself when the network returns. For null it sends no request.
 */
export function useDetection(image: { uri: string } | null): Detection {
  const library = useLibrary()
  const hasConsent = useHasConsent()
  const isConnected = useIsConnected()

  // React Query aborts the request when the key changes, so also when consent ends.
  const uri = hasConsent ? image?.uri : undefined
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ["detection", uri],
    queryFn: uri === undefined ? skipToken : ({ signal }) => requestDetection(library, uri, signal),
    enabled: isConnected && uri !== undefined,
    networkMode: "always",
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  })

  function getStatus(): DetectionStatus {
    if (!hasConsent) return "off"
    if (data) return "done"
    if (!isConnected) return "offline"
    return isError && !isFetching ? "failed" : "running"
  }

  return { status: getStatus(), result: data ?? null, retry: () => void refetch() }
}
