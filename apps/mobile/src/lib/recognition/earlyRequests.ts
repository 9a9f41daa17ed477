// The scanner and the Mask screen send a photo before its note exists. Their requests are handed
// over to the next screen or job, so that the photo is not uploaded twice.
import type { Library } from "@/lib/library/library"
import { detectMarks, recognizeThought } from "@/lib/server/client"
import type { FileStore } from "@/services/fileStore"

/** A request that is running or finished. */
export interface EarlyRequest<Response> {
  /** Resolves to null after a failure, which the request's creator logs. */
  response: Promise<Response | null>
  abort: () => void
}

export type SendPhoto<Response> = (
  library: Library,
  imageUri: string,
  signal: AbortSignal
) => Promise<Response>

/** Holds at most one request to one endpoint for each image. */
class EarlyRequestStore<Response> {
  private readonly requestsByFileStore = new WeakMap<
    FileStore,
    Map<string, EarlyRequest<Response>>
  >()

  constructor(private readonly sendPhoto: SendPhoto<Response>) {}

  storeRequest({ files }: Library, imageUri: string, request: EarlyRequest<Response>): void {
    const requestByUri = this.requestsByFileStore.get(files) ?? new Map()
    this.requestsByFileStore.set(files, requestByUri.set(imageUri, request))
  }

  /** Removes and returns the request. */
  takeRequest({ files }: Library, imageUri: string): EarlyRequest<Response> | undefined {
    const requestByUri = this.requestsByFileStore.get(files)
    const request = requestByUri?.get(imageUri)
    requestByUri?.delete(imageUri)
    return request
  }

  /** `copyUri` must show the same picture as `sourceUri`, at any size. */
  moveRequest(library: Library, sourceUri: string, copyUri: string): void {
    const request = this.takeRequest(library, sourceUri)
    if (request) this.storeRequest(library, copyUri, request)
  }

  /** Takes the stored request. Sends a new one if there is none, or if it fails. */
  readonly fetchResponse: SendPhoto<Response> = async (library, imageUri, signal) => {
    const request = this.takeRequest(library, imageUri)
    if (!request) return this.sendPhoto(library, imageUri, signal)
    signal.addEventListener("abort", request.abort)
    return (await request.response) ?? this.sendPhoto(library, imageUri, signal)
  }
}

export const earlyDetections = new EarlyRequestStore(detectMarks)
export const earlyThoughts = new EarlyRequestStore(recognizeThought)
