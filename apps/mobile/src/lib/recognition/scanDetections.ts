import type { DetectResponse } from "@margent/shared"

import type { Library } from "@/lib/library/library"
import { detectMarks } from "@/lib/server/client"
import type { FileStore } from "@/services/fileStore"

/** A request that the scanner has started for a thumbnail's page number, running or finished. */
export interface ScanDetection {
  /** Resolves to null after a failure. */
  response: Promise<DetectResponse | null>
  abort: () => void
}

const detectionsByFileStore = new WeakMap<FileStore, Map<string, ScanDetection>>()

/** Makes `detection` the next detect request for the image at `imageUri`. */
export function keepDetection(
  { files }: Library,
  imageUri: string,
  detection: ScanDetection
): void {
  const detectionByUri = detectionsByFileStore.get(files) ?? new Map<string, ScanDetection>()
  detectionsByFileStore.set(files, detectionByUri.set(imageUri, detection))
}

export function takeDetection({ files }: Library, imageUri: string): ScanDetection | undefined {
  const detectionByUri = detectionsByFileStore.get(files)
  const detection = detectionByUri?.get(imageUri)
  detectionByUri?.delete(imageUri)
  return detection
}

/** `copyUri` must show the same picture as `sourceUri`, at any size. */
export function moveDetection(library: Library, sourceUri: string, copyUri: string): void {
  const detection = takeDetection(library, sourceUri)
  if (detection) keepDetection(library, copyUri, detection)
}

/** Takes the scanner's response for `imageUri`, or else sends a request. */
export async function requestDetection(
  library: Library,
  imageUri: string,
  signal: AbortSignal
): Promise<DetectResponse> {
  const detection = takeDetection(library, imageUri)
  if (detection) signal.addEventListener("abort", detection.abort)
  return (await detection?.response) ?? detectMarks(library, imageUri, signal)
}
