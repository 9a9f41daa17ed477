import type {
  DetectResponse,
  ExcerptResponse,
  HandwritingLanguage,
  PageResponse,
  TextResponse,
  ThoughtResponse,
} from "@margent/shared"

/**
 * The boundary between HTTP and recognition. `image` and `mask` are encoded files whose format
 * and dimensions the caller has validated. Aborting `signal` drops work that has not started.
 */
export interface Recognizer {
  detectMarks(image: Uint8Array, signal?: AbortSignal): Promise<DetectResponse & TextResponse>
  recognizeExcerpt(
    image: Uint8Array,
    mask: Uint8Array,
    signal?: AbortSignal
  ): Promise<ExcerptResponse>
  recognizePage(image: Uint8Array, signal?: AbortSignal): Promise<PageResponse>
  recognizeThought(
    image: Uint8Array,
    language: HandwritingLanguage,
    signal?: AbortSignal
  ): Promise<ThoughtResponse>
  close(): Promise<void>
}

/** The header of `fieldName` was valid, but its pixel data is truncated or corrupt. */
export class ImageDecodeError extends Error {
  constructor(
    readonly fieldName: "image" | "mask",
    options?: ErrorOptions
  ) {
    super(`${fieldName} is truncated or corrupt and cannot be decoded`, options)
    this.name = "ImageDecodeError"
  }
}
