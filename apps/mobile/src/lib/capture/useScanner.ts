import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { useStore } from "zustand"

import { confirmAction } from "@/lib/feedback/dialog"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useConsent, useHasConsent } from "@/lib/recognition/useConsent"
import { useIsConnected } from "@/lib/recognition/useIsConnected"
import type { CameraHandle } from "@/services/camera"

import { ScanSession } from "./scanSession"
import { usePageImport } from "./useOpenPages"
import { type Shutter, useShutter } from "./useShutter"

export interface Scanner {
  scan: ScanSession
  shutter: Shutter
  /** Whether page numbers can arrive. */
  canDetect: boolean
  /** Continues with the pages as an import does. */
  finishScan: () => Promise<void>
}

export function useScanner(
  bookId: string,
  cameraRef: RefObject<CameraHandle | null>,
  isCameraReady: boolean
): Scanner {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const { askConsentOnce } = useConsent()
  const { askImportMode, startImport } = usePageImport()
  const [scan] = useState(() => new ScanSession(library, bookId))
  const shutter = useShutter(scan, cameraRef)
  const photoCount = useStore(scan.store, state => state.pages.length) + shutter.pendingCount
  const isFinishedRef = useRef(false)

  const isConnected = useIsConnected()
  const canDetect = useHasConsent() && isConnected
  useEffect(() => {
    scan.setDetectionEnabled(canDetect)
    return () => scan.setDetectionEnabled(false)
  }, [scan, canDetect])

  // After the system's permission prompt, and before the first photo.
  const askConsent = useEffectEvent(() => void askConsentOnce())
  useEffect(() => {
    if (isCameraReady) askConsent()
  }, [isCameraReady])

  // The reader turns pages between two photos, without touching the phone.
  useEffect(() => {
    library.system.setKeepAwake(true)
    return () => library.system.setKeepAwake(false)
  }, [library])

  async function finishScan(): Promise<void> {
    await shutter.waitForPhotos()
    const photos = scan.listPhotos()
    if (photos.length === 0) return
    const mode = await askImportMode(photos.length, { cancelLabel: t("camera.scan.continue") })
    if (mode === null) return
    isFinishedRef.current = true
    scan.setDetectionEnabled(false)
    navigation.goBack()
    await startImport(photos, mode)
  }

  async function confirmDiscard(): Promise<boolean> {
    const isConfirmed = await confirmAction({
      title: t("camera.scan.discardTitle", { count: photoCount }),
      message: t("capture.unsaved.page", { count: photoCount }),
      confirmLabel: t("capture.unsaved.discard"),
      variant: "destructive",
      cancelLabel: t("camera.scan.continue"),
    })
    if (!isConfirmed) return false
    await shutter.waitForPhotos()
    await scan.discardPhotos(scan.listPhotos())
    return true
  }

  usePreventRemove(photoCount > 0, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) navigation.dispatch(data.action)
  })

  return { scan, shutter, canDetect, finishScan }
}
