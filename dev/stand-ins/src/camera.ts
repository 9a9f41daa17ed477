import {
  type ComponentType,
  createElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
} from "react"

import {
  type BarcodeType,
  type Camera,
  CameraStartError,
  type CameraViewProps,
} from "@/services/camera"

import type { FileStoreControls } from "./fileStore"
import type { MemoryFile } from "./memoryFile"
import type { PhotoPickerControls } from "./photoPicker"

export interface CameraOptions {
  /** Draws what the camera sees. */
  Scene?: ComponentType<Pick<CameraViewProps, "isTorchOn" | "barcodeReader">>
  capturePhoto?: CameraControls["capturePhoto"]
}

export interface CameraControls {
  /** What the next mounted view reports. "pending" is a camera that is still starting. */
  startResult: "ready" | "failed" | "pending"
  /** Null unless a view is mounted. */
  view: Pick<CameraViewProps, "isTorchOn" | "barcodeReader"> | null
  /** Returns the next photo. */
  capturePhoto: () => Promise<MemoryFile>
  showBarcode(type: BarcodeType, text: string): void
}

/** The permission is that of `photos`, because a phone has one for both cameras. */
export function createCameraStandIn(
  files: FileStoreControls,
  photos: PhotoPickerControls,
  { Scene, capturePhoto }: CameraOptions = {}
): { service: Camera; controls: CameraControls } {
  const controls: CameraControls = {
    startResult: "ready",
    view: null,
    capturePhoto: capturePhoto ?? (() => Promise.reject(new Error("capturePhoto is not set"))),
    showBarcode(type, text) {
      const reader = controls.view?.barcodeReader
      if (reader?.type === type) reader.onRead(text)
    },
  }
  let isCapturing = false

  async function takePhoto(): Promise<string> {
    if (isCapturing) throw new Error("takePhoto was called before the previous call had settled")
    isCapturing = true
    const photo = await controls.capturePhoto().finally(() => (isCapturing = false))
    return files.addTemporaryFile(photo)
  }

  function setView(view: CameraControls["view"]): void {
    controls.view = view
  }

  function CameraView({ ref, onReady, onError, ...view }: CameraViewProps): ReactNode {
    useImperativeHandle(ref, () => ({ takePhoto }))
    useEffect(() => {
      setView(view)
      return () => setView(null)
    })
    const reportStart = useEffectEvent(() => {
      if (controls.startResult === "ready") onReady()
      if (controls.startResult === "failed") onError(new CameraStartError("the camera is in use"))
    })
    useEffect(() => reportStart(), [])
    return Scene && createElement(Scene, view)
  }

  const hasPermission = async (): Promise<boolean> => !photos.isCameraDenied
  return {
    service: { hasPermission, requestPermission: hasPermission, View: CameraView },
    controls,
  }
}
