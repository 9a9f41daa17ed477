import { MAX_IMAGE_EDGE_PX } from "@margent/shared"

import type { Library } from "@/lib/library/library"
import type { FileStore } from "@/services/fileStore"
import type { ImageFile } from "@/services/imageProcessor"

/** Never rejects: the system purges what remains in the cache. */
export async function deleteTemporaryFiles(files: FileStore, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map(uri => files.deleteTemporaryFile(uri)))
}

/**
 * Replaces a picker's file with a temporary upright JPEG without metadata, which the caller deletes.
 * Rejects if `pickerUri` is not a readable image.
 */
export async function preparePhoto(
  { files, images }: Library,
  pickerUri: string,
  maxEdgePx: number = MAX_IMAGE_EDGE_PX
): Promise<ImageFile> {
  try {
    return await images.encodeJpeg(pickerUri, maxEdgePx)
  } finally {
    await deleteTemporaryFiles(files, [pickerUri])
  }
}
