import { useEffect, useEffectEvent, useRef, useState } from "react"

import { encodeWithRetries } from "@/lib/capture/photoFailures"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { ImageFile } from "@/services/imageProcessor"

import { MAX_COVER_EDGE_PX } from "./cover"

interface CoverPhoto {
  isLoading: boolean
  /** The last of `photos` becomes the cover. */
  loadPhotos: (photos: UnsavedPhoto[]) => void
  /** Call it once the reader has saved, discarded or replaced the loaded cover. */
  deleteOriginals: () => void
}

/** Turns a picked photo into a temporary cover, whose URI `onLoaded` receives. */
export function useCoverPhoto(
  initialPhotos: UnsavedPhoto[],
  onLoaded: (uri: string) => void
): CoverPhoto {
  const library = useLibrary()
  const [loadingPhotos, setLoadingPhotos] = useState(initialPhotos)
  const originalsRef = useRef<UnsavedPhoto[]>([])

  function deleteOriginals(): void {
    void deleteUnsavedPhotos(library.files, originalsRef.current)
  }

  const finishLoading = useEffectEvent((jpeg: ImageFile | null) => {
    setLoadingPhotos([])
    if (!jpeg) return
    deleteOriginals()
    originalsRef.current = loadingPhotos
    onLoaded(jpeg.uri)
  })

  const photo = loadingPhotos.at(-1)
  useEffect(() => {
    if (!photo) return
    const controller = new AbortController()
    const { signal } = controller
    void encodeWithRetries(library, photo, { maxEdgePx: MAX_COVER_EDGE_PX, signal }).then(
      jpeg => signal.aborted || finishLoading(jpeg)
    )
    return () => controller.abort()
  }, [library, photo])

  return { isLoading: photo !== undefined, loadPhotos: setLoadingPhotos, deleteOriginals }
}
