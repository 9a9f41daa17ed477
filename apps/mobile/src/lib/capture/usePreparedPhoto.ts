import { MAX_IMAGE_EDGE_PX } from "@margent/shared"
import { useEffect, useEffectEvent, useState } from "react"

import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { ImageFile } from "@/services/imageProcessor"

import { encodeWithRetries } from "./photoFailures"

/**
 * Returns `photo` as a JPEG that lasts as long as the component, or null while it is encoded.
 * `photo` must not change. Calls `onFailure` if encoding fails and the reader declines a retry.
 */
export function usePreparedPhoto(
  photo: UnsavedPhoto,
  batch: UnsavedPhoto[],
  onFailure: () => void
): ImageFile | null {
  const library = useLibrary()
  const [preparedPhoto, setPreparedPhoto] = useState<ImageFile | null>(null)
  const finishEncoding = useEffectEvent((jpeg: ImageFile | null) =>
    jpeg ? setPreparedPhoto(jpeg) : onFailure()
  )

  useEffect(() => {
    const controller = new AbortController()
    const { signal } = controller
    const options = { maxEdgePx: MAX_IMAGE_EDGE_PX, batch, signal }
    const encoding = encodeWithRetries(library, photo, options)
    void encoding.then(jpeg => signal.aborted || finishEncoding(jpeg))
    return () => {
      controller.abort()
      void encoding.then(jpeg => jpeg && deleteTemporaryFiles(library.files, [jpeg.uri]))
    }
  }, [library, photo, batch])

  return preparedPhoto
}
