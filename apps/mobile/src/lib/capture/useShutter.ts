import { type RefObject, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { hideToast, showErrorToast } from "@/lib/feedback/toast"
import type { UnsavedPhoto } from "@/lib/files/unsavedPhotos"
import { useLibrary } from "@/lib/library/LibraryContext"
import type { CameraHandle } from "@/services/camera"

import { hasSpaceForPhoto } from "./photoFailures"
import type { ScanSession } from "./scanSession"

export interface Shutter {
  /** Returns at once. The photo is taken as soon as the previous one is stored. */
  releaseShutter: () => void
  /** The photos that were requested and are not stored yet. */
  pendingCount: number
  waitForPhotos: () => Promise<void>
}

export function useShutter(scan: ScanSession, cameraRef: RefObject<CameraHandle | null>): Shutter {
  const { t } = useTranslation()
  const { errorLog, files, system } = useLibrary()
  const lastPhotoRef = useRef(Promise.resolve())
  const [pendingCount, setPendingCount] = useState(0)

  /** The reader looks at the book, so a failure must also be felt. */
  function reportFailure(message: string): void {
    system.playHaptic("error")
    showErrorToast(message)
  }

  async function takePage(replacedPhoto: UnsavedPhoto | null): Promise<void> {
    if (!(await hasSpaceForPhoto(files))) return reportFailure(t("capture.noSpace"))
    if (!cameraRef.current) return reportFailure(t("camera.scan.photoFailed"))
    await scan.addPhoto(await cameraRef.current.takePhoto(), replacedPhoto)
    system.playHaptic("selection")
  }

  function releaseShutter(): void {
    const { retakenPhoto } = scan.store.getState()
    hideToast()
    setPendingCount(count => count + 1)
    lastPhotoRef.current = lastPhotoRef.current
      .then(() => takePage(retakenPhoto))
      .catch((error: unknown) => {
        errorLog.recordError("scan.takePhoto", error)
        reportFailure(t("camera.scan.photoFailed"))
      })
      .finally(() => setPendingCount(count => count - 1))
  }

  return { releaseShutter, pendingCount, waitForPhotos: () => lastPhotoRef.current }
}
