import type { ThoughtResponse } from "@margent/shared"

import type { Library } from "@/lib/library/library"
import { recognizeThought } from "@/lib/server/client"
import type { FileStore } from "@/services/fileStore"

/** A request that the Mask screen has started, running or finished. */
export interface ThoughtRequest {
  response: Promise<ThoughtResponse>
  abort: () => void
}

const requestsByFileStore = new WeakMap<FileStore, Map<string, ThoughtRequest>>()

/** Makes `request` the next request for the stored photo at `imageUri`. */
export function handOverThought(
  { files }: Library,
  imageUri: string,
  request: ThoughtRequest
): void {
  const requestByUri = requestsByFileStore.get(files) ?? new Map<string, ThoughtRequest>()
  requestsByFileStore.set(files, requestByUri.set(imageUri, request))
}

/** Takes the request that was handed over for `imageUri`, or else sends one. */
export function requestThought(
  library: Library,
  imageUri: string,
  signal: AbortSignal
): Promise<ThoughtResponse> {
  const requestByUri = requestsByFileStore.get(library.files)
  const request = requestByUri?.get(imageUri)
  if (!request) return recognizeThought(library, imageUri, signal)

  requestByUri?.delete(imageUri)
  signal.addEventListener("abort", request.abort)
  return request.response
}
