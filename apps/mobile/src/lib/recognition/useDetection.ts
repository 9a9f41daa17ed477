import type { DetectResponse, PageResponse } from "@margent/shared"
import { skipToken, useQuery } from "@tanstack/react-query"

import { useLibrary } from "@/lib/library/LibraryContext"
import { recognizePage } from "@/lib/server/client"

import { earlyDetections, type SendPhoto } from "./earlyRequests"
import { useHasConsent } from "./useConsent"
import { useIsConnected } from "./useIsConnected"

export type DetectionStatus = "off" | "running" | "offline" | "failed" | "done"

export interface PhotoRequest<Result> {
  status: DetectionStatus
  result: Result | null
  retry: () => void
}

/**
 * Sends `image` for the open Mask screen, outside the job queue. It starts again by itself when the
 * network returns. For null it sends no request.
 */
function usePhotoRequest<Result>(
  name: string,
  sendPhoto: SendPhoto<Result>,
  image: { uri: string } | null
): PhotoRequest<Result> {
  const library = useLibrary()
  const hasConsent = useHasConsent()
  const isConnected = useIsConnected()

  // React Query aborts the request when the key changes, so also when consent ends.
  const uri = hasConsent ? image?.uri : undefined
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [name, uri],
    queryFn: uri === undefined ? skipToken : ({ signal }) => sendPhoto(library, uri, signal),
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

export function useDetection(image: { uri: string } | null): PhotoRequest<DetectResponse> {
  return usePhotoRequest("detection", earlyDetections.fetchResponse, image)
}

export function usePageText(image: { uri: string } | null): PhotoRequest<PageResponse> {
  return usePhotoRequest("pageText", recognizePage, image)
}
