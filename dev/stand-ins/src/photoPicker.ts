import type { PhotoPicker } from "@/services/photoPicker"

import type { FileStoreControls } from "./fileStore"
import type { MemoryFile } from "./memoryFile"

export interface PhotoRequest {
  source: "camera" | "library"
  maxCount: number
}

/** Resolves to an empty array to cancel. */
export type PhotoPrompt = (request: PhotoRequest) => Promise<MemoryFile[]>

export interface PhotoPickerControls {
  isCameraDenied: boolean
  /** The result of a picker during which Android killed the process. */
  pendingPhotos: MemoryFile[]
  /** Queues the result of one camera or library picker. An empty array cancels it. */
  enqueueResult(photos: MemoryFile[]): void
}

/** `promptForPhotos` is called for a picker that has no queued result. */
export function createPhotoPickerStandIn(
  files: FileStoreControls,
  promptForPhotos: PhotoPrompt = async () => []
): { service: PhotoPicker; controls: PhotoPickerControls } {
  const queuedResults: MemoryFile[][] = []
  const controls: PhotoPickerControls = {
    isCameraDenied: false,
    pendingPhotos: [],
    enqueueResult: photos => void queuedResults.push(photos),
  }

  async function openPicker(request: PhotoRequest): Promise<string[]> {
    const photos = queuedResults.shift() ?? (await promptForPhotos(request))
    return photos.slice(0, request.maxCount).map(files.addTemporaryFile)
  }

  const service: PhotoPicker = {
    async takePhoto() {
      if (controls.isCameraDenied) return { status: "denied" }
      const [uri] = await openPicker({ source: "camera", maxCount: 1 })
      return uri ? { status: "captured", uri } : { status: "canceled" }
    },
    pickPhotos: maxCount => openPicker({ source: "library", maxCount }),
    recoverPhotos: async () => controls.pendingPhotos.splice(0).map(files.addTemporaryFile),
  }

  return { service, controls }
}
