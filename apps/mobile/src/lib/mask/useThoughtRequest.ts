import type { ThoughtResponse } from "@margent/shared"
import { type Dispatch, useEffect, useRef } from "react"

import { useLibrary } from "@/lib/library/LibraryContext"
import type { EarlyRequest } from "@/lib/recognition/earlyRequests"
import { recognizeThought } from "@/lib/server/client"

import type { MaskAction, MaskDraft } from "./maskDraft"

type ThoughtRequest = EarlyRequest<ThoughtResponse>

/** Calls `save` with the current request. Once that succeeds, closing the screen does not abort it. */
type SaveWithRequest = (save: (request?: ThoughtRequest) => Promise<void>) => Promise<void>

/** Adds the photo's handwriting to the draft. The note's thought job reuses a running request. */
export function useThoughtRequest(
  { photo: { uri: photoUri }, thought }: MaskDraft,
  dispatch: Dispatch<MaskAction>,
  isEnabled: boolean
): SaveWithRequest {
  const library = useLibrary()
  const requestRef = useRef<ThoughtRequest>(undefined)
  const isNeeded = isEnabled && thought === null

  useEffect(() => {
    if (!isNeeded) return
    const controller = new AbortController()
    const response = recognizeThought(library, photoUri, controller.signal).then(
      result => {
        dispatch({ type: "receiveThought", thought: result, photoUri })
        return result
      },
      (error: unknown) => {
        if (!controller.signal.aborted) library.errorLog.recordError("mask.recognizeThought", error)
        return null
      }
    )
    requestRef.current = { response, abort: () => controller.abort() }
    return () => {
      requestRef.current?.abort()
      requestRef.current = undefined
    }
  }, [library, photoUri, isNeeded, dispatch])

  return async save => {
    await save(requestRef.current)
    requestRef.current = undefined
  }
}
