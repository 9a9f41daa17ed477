import { CameraView } from "expo-camera"
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from "expo-image-picker"
import { type ReactNode, useEffect, useImperativeHandle, useRef } from "react"
import { StyleSheet } from "react-native"

import { type Camera, CameraStartError, type CameraViewProps } from "../camera"

/** From 0 to 1. The default of 1 doubles the size of a photo that is encoded again anyway. */
const PHOTO_QUALITY = 0.92
const UNMOUNTED_MESSAGE = "the camera view is not mounted"

function DeviceCameraView({
  ref,
  isTorchOn,
  barcodeReader,
  onReady,
  onError,
}: CameraViewProps): ReactNode {
  const viewRef = useRef<CameraView>(null)
  const rejectPhotoRef = useRef<(error: Error) => void>(null)

  // Android never settles the promise of a view that is destroyed during the capture.
  useEffect(() => () => rejectPhotoRef.current?.(new Error(UNMOUNTED_MESSAGE)), [])

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      new Promise((resolve, reject) => {
        if (!viewRef.current) return reject(new Error(UNMOUNTED_MESSAGE))
        rejectPhotoRef.current = reject
        viewRef.current
          .takePictureAsync({ quality: PHOTO_QUALITY, shutterSound: false })
          .then(picture => resolve(picture.uri))
          .catch(reject)
      }),
  }))

  return (
    <CameraView
      ref={viewRef}
      ratio="4:3"
      enableTorch={isTorchOn}
      barcodeScannerSettings={barcodeReader && { barcodeTypes: [barcodeReader.type] }}
      onBarcodeScanned={barcodeReader && (({ data }) => barcodeReader.onRead(data))}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new CameraStartError(message))}
      style={StyleSheet.absoluteFill}
    />
  )
}

/** The picker has the same system permission, which expo-camera offers only as a hook. */
export const camera: Camera = {
  hasPermission: async () => (await getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  View: DeviceCameraView,
}
