import type { ComponentType, Ref } from "react"

export type BarcodeType = "ean13" | "qr"

export interface CameraHandle {
  /**
   * Returns the URI of a temporary JPEG. Call it only after `onReady` and after the previous call has
   * settled. It rejects if the view is removed meanwhile.
   */
  takePhoto(): Promise<string>
}

export interface BarcodeReader {
  type: BarcodeType
  /** Is called repeatedly while a barcode is in view. */
  onRead: (text: string) => void
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>
  /** Has no effect on a device without a torch. */
  isTorchOn: boolean
  barcodeReader?: BarcodeReader
  onReady: () => void
  onError: (error: Error) => void
}

export class CameraStartError extends Error {
  override name = "CameraStartError"
}

/** The camera inside the app. `PhotoPicker` opens the system's camera. */
export interface Camera {
  hasPermission(): Promise<boolean>
  /** Resolves without a prompt if the reader has already answered. */
  requestPermission(): Promise<boolean>
  /**
   * The live picture of the back camera. Mount it only with the permission. It fills its parent,
   * which must have a ratio of 3:4 or 4:3, because iOS crops each photo to the view. It pauses by
   * itself in the background.
   */
  View: ComponentType<CameraViewProps>
}
