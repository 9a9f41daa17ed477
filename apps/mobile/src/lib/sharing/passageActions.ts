import type { ComponentRef } from "react"
import type { View } from "react-native"

import { getFileName } from "@/lib/export/fileName"
import { showErrorToast, showToast } from "@/lib/feedback/toast"
import { shareBytes } from "@/lib/files/temporaryFiles"
import { i18n } from "@/lib/i18n/i18n"
import type { Library } from "@/lib/library/library"
import type { Size } from "@/lib/zoom/zoomTransform"
import type { FileStore } from "@/services/fileStore"

import { IMAGE_WIDTH_PX } from "./cardLayout"
import { formatPassageText } from "./citation"
import type { Passage } from "./passage"

export interface RenderedCard {
  view: ComponentRef<typeof View>
  /** In points. */
  size: Size
}

/** Resolves to whether the clipboard accepted the text. */
export async function copyPassage(library: Library, passage: Passage): Promise<boolean> {
  try {
    await library.sharing.copyText(formatPassageText(passage))
    library.system.playHaptic("success")
    showToast(i18n.t("sharing.copied"))
    return true
  } catch (error) {
    library.errorLog.recordError("passage.copy", error)
    showErrorToast(i18n.t("sharing.copyFailed"))
    return false
  }
}

export async function sharePassageText(library: Library, passage: Passage): Promise<void> {
  try {
    await library.sharing.shareText(formatPassageText(passage))
  } catch (error) {
    library.errorLog.recordError("passage.shareText", error)
    showErrorToast(i18n.t("sharing.textFailed"))
  }
}

async function readAndDeleteFile(files: FileStore, uri: string): Promise<Uint8Array> {
  try {
    const reader = await files.openReader(uri)
    return await reader.readBytes(0, reader.byteCount).finally(reader.close)
  } finally {
    await files.deleteTemporaryFile(uri)
  }
}

export async function sharePassageImage(
  library: Library,
  { title }: Passage,
  { view, size }: RenderedCard
): Promise<void> {
  try {
    const height = Math.round((IMAGE_WIDTH_PX * size.height) / size.width)
    const { uri } = await library.images.captureView(view, { width: IMAGE_WIDTH_PX, height })
    // The capture has a random name, in a directory that the file store never clears.
    const bytes = await readAndDeleteFile(library.files, uri)
    await shareBytes(library, getFileName(title, ".png"), bytes, "image/png")
  } catch (error) {
    library.errorLog.recordError("passage.shareImage", error)
    showErrorToast(i18n.t("sharing.imageFailed"))
  }
}
