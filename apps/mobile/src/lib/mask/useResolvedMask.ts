import { type Dispatch, useLayoutEffect, useMemo, useState } from "react"

import { type DetectionStatus, usePageText } from "@/lib/recognition/useDetection"

import { indexDetectedText, indexPageText } from "./knownText"
import type { MaskAction, MaskDraft } from "./maskDraft"
import { listAdditions, type ResolvedMask, resolveMask } from "./resolveMask"

/** "unavailable": offline, without consent, after a failure, or from a server that sends no words. */
export type PageTextStatus = "idle" | "running" | "done" | "unavailable"

interface MaskResolution {
  mask: ResolvedMask
  pageTextStatus: PageTextStatus
  requestPageText: () => void
}

/** Resolves the draft against the known words, and requests those of the whole page once it needs them. */
export function useResolvedMask(
  draft: MaskDraft,
  dispatch: Dispatch<MaskAction>,
  detectionStatus: DetectionStatus
): MaskResolution {
  const { photo, boxes, selection, detection, pageText } = draft
  const detectedText = useMemo(
    () => detection && indexDetectedText(detection, photo),
    [detection, photo]
  )
  const wholeText = useMemo(
    () => pageText && indexPageText(pageText, boxes, photo, detection?.hasUnreadableText),
    [pageText, boxes, photo, detection]
  )
  const hasAdditions = !wholeText && listAdditions(draft).length > 0

  // It stays set, so that Undo and Clear do not abort the request.
  const [isNeeded, setIsNeeded] = useState(false)
  if (!isNeeded && (hasAdditions || (detectionStatus === "done" && !detectedText)))
    setIsNeeded(true)

  const isSupported = detection === null || detection.words !== undefined
  const { status, result } = usePageText(isNeeded && isSupported && !pageText ? photo : null)
  useLayoutEffect(() => {
    if (result) dispatch({ type: "receivePageText", pageText: result })
  }, [result, dispatch])

  function getStatus(): PageTextStatus {
    if (pageText) return wholeText ? "done" : "unavailable"
    if (!isSupported || (status !== "running" && status !== "done")) return "unavailable"
    return isNeeded ? "running" : "idle"
  }

  const pageTextStatus = getStatus()
  const knownText =
    wholeText ?? (hasAdditions && pageTextStatus === "unavailable" ? null : detectedText)
  const mask = useMemo(
    () => resolveMask({ photo, boxes, selection }, knownText),
    [photo, boxes, selection, knownText]
  )
  return { mask, pageTextStatus, requestPageText: () => setIsNeeded(true) }
}
