import { type Dispatch, useLayoutEffect } from "react"

import { useConsent } from "@/lib/recognition/useConsent"
import { type DetectionStatus, useDetection } from "@/lib/recognition/useDetection"

import type { MaskAction, MaskDraft } from "./maskDraft"

export interface PassageDetection {
  status: DetectionStatus
  /** Consent is on, and there is no result yet. */
  canDetectLater: boolean
  retry: () => void
  requestConsent: () => void
}

/** Adds detected passages to the draft. While it has none, each rotation is detected anew. */
export function usePassageDetection(
  draft: MaskDraft,
  dispatch: Dispatch<MaskAction>
): PassageDetection {
  const { requestConsent } = useConsent()
  const hasPassages = draft.boxes.length > 0
  const { status: requestStatus, result, retry } = useDetection(hasPassages ? null : draft.photo)

  useLayoutEffect(() => {
    if (result) dispatch({ type: "receiveDetection", detection: result })
  }, [result, dispatch])

  function getStatus(): DetectionStatus {
    if (hasPassages) return "done"
    // The result reaches the draft one render later; "done" would announce that no passage exists.
    return result && result !== draft.detection ? "running" : requestStatus
  }

  const status = getStatus()
  return { status, canDetectLater: status !== "off" && status !== "done", retry, requestConsent }
}
