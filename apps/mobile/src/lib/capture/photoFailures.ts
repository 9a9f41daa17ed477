import { askChoice } from "@/lib/feedback/dialog"
import { deleteUnsavedPhotos, type UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import { earlyDetections } from "@/lib/recognition/earlyRequests"
import type { FileStore } from "@/services/fileStore"
import { type ImageFile, UnreadableImageError } from "@/services/imageProcessor"

/** Android's picker copies the camera's file, and deletes it also if the copy fails. */
const MIN_AVAILABLE_BYTES = 30_000_000

const FAILURE_REASONS = ["unwritable", "unreadable"] as const
type FailureReason = (typeof FAILURE_REASONS)[number]

export interface PhotoFailure {
  photo: UnsavedPhoto
  reason: FailureReason
}

export async function hasSpaceForPhoto(files: FileStore): Promise<boolean> {
  return (await files.getAvailableByteCount()) >= MIN_AVAILABLE_BYTES
}

export function recordFailure(library: Library, photo: UnsavedPhoto, error: unknown): PhotoFailure {
  library.errorLog.recordError("capture.savePhoto", error)
  return { photo, reason: error instanceof UnreadableImageError ? "unreadable" : "unwritable" }
}

function getTitle(reason: FailureReason, photos: UnsavedPhoto[], batch: UnsavedPhoto[]): string {
  const count = photos.length
  if (reason === "unwritable" || count === batch.length) {
    return i18n.t(`capture.${reason}.title`, { count })
  }
  const positions = photos.map(photo => batch.indexOf(photo) + 1).join(", ")
  return i18n.t("capture.unreadable.titleInBatch", { count, positions })
}

/**
 * Explains `failures`, which occurred among the photos of `batch`, and returns the photos to retry.
 * Deletes those that the reader discards. The others are offered at the next launch.
 */
export async function askToRetry(
  library: Library,
  failures: PhotoFailure[],
  batch: UnsavedPhoto[]
): Promise<UnsavedPhoto[]> {
  const retryPhotos: UnsavedPhoto[] = []
  for (const reason of FAILURE_REASONS) {
    const photos = failures.filter(failure => failure.reason === reason).map(({ photo }) => photo)
    if (photos.length === 0) continue
    const choice = await askChoice({
      title: getTitle(reason, photos, batch),
      message: i18n.t(`capture.${reason}.message`, { count: photos.length }),
      choices: [
        { value: "retry", label: i18n.t("common.tryAgain"), variant: "primary" },
        { value: "discard", label: i18n.t("capture.unsaved.discard"), variant: "destructive" },
      ],
      cancelLabel: i18n.t("capture.unsaved.later"),
    })
    if (choice === "retry") retryPhotos.push(...photos)
    if (choice === "discard") await deleteUnsavedPhotos(library.files, photos)
  }
  return retryPhotos
}

/** Returns a temporary JPEG, which takes over what the scanner has detected in `photo`. */
export async function encodePhoto(
  library: Library,
  photo: UnsavedPhoto,
  maxEdgePx: number
): Promise<ImageFile> {
  const jpeg = await library.images.encodeJpeg(photo.uri, maxEdgePx)
  earlyDetections.moveRequest(library, photo.uri, jpeg.uri)
  return jpeg
}

interface EncodeOptions {
  maxEdgePx: number
  /** The photos that were picked together with this one. */
  batch?: UnsavedPhoto[]
  /** Once it is aborted, a failure asks no question. */
  signal?: AbortSignal
}

/** Returns a temporary JPEG, which the caller deletes, or null if the reader declines a retry. */
export async function encodeWithRetries(
  library: Library,
  photo: UnsavedPhoto,
  { maxEdgePx, batch = [photo], signal }: EncodeOptions
): Promise<ImageFile | null> {
  for (;;) {
    try {
      return await encodePhoto(library, photo, maxEdgePx)
    } catch (error) {
      const failure = recordFailure(library, photo, error)
      const retryPhotos = signal?.aborted ? [] : await askToRetry(library, [failure], batch)
      if (retryPhotos.length === 0) return null
    }
  }
}
