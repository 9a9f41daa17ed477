import { MAX_IMAGE_EDGE_PX } from "@margent/shared"

import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import type { Library } from "@/lib/library/library"
import type { ImageFile } from "@/services/imageProcessor"

/**
 * Returns a temporary upright JPEG without metadata, which the caller deletes. Deletes `sourceUri`
 * if it is a temporary file. Rejects if it is not a readable image.
 */
export async function preparePhoto(
  { files, images }: Library,
  sourceUri: string,
  maxEdgePx: number = MAX_IMAGE_EDGE_PX
): Promise<ImageFile> {
  try {
    return await images.encodeJpeg(sourceUri, maxEdgePx)
  } finally {
    await deleteTemporaryFiles(files, [sourceUri])
  }
}
