import type { MemoryFile } from "@margent/stand-ins/memoryFile"
import type { ReactNode } from "react"
import { create } from "zustand"

import type { CameraViewProps } from "@/services/camera"

import { promptForPhotos } from "./PhotoDialog"
import { readSamplePhoto, SAMPLE_PHOTOS } from "./samplePhotos"

const SAMPLE_ISBN = "9780691096124"

/** The camera sees the first photo. */
const useSceneStore = create(() => ({ photos: SAMPLE_PHOTOS }))

/** Returns the page in view, and turns to the next. */
export function captureScenePhoto(): Promise<MemoryFile> {
  const [photo, ...otherPhotos] = useSceneStore.getState().photos
  useSceneStore.setState({ photos: [...otherPhotos, photo] })
  return readSamplePhoto(photo)
}

async function choosePages(): Promise<void> {
  const files = await promptForPhotos({ source: "camera", maxCount: Infinity })
  const photos = files.map(({ name, bytes }) => ({
    title: name,
    fileName: name,
    url: URL.createObjectURL(new Blob([bytes])),
  }))
  if (photos.length > 0) useSceneStore.setState({ photos })
}

/** Stands in for the live picture of the app's own camera. */
export function CameraScene({
  isTorchOn,
  barcodeReader,
}: Pick<CameraViewProps, "isTorchOn" | "barcodeReader">): ReactNode {
  const { url } = useSceneStore(state => state.photos[0])

  function showBarcode(): void {
    const text = prompt("The barcode's text", SAMPLE_ISBN)
    if (text !== null) barcodeReader?.onRead(text)
  }

  return (
    <div className="camera-scene">
      <img src={url} alt="" style={{ filter: isTorchOn ? "brightness(1.15)" : undefined }} />
      <button onClick={barcodeReader ? showBarcode : choosePages}>
        {barcodeReader ? "Preview: show a barcode" : "Preview: choose pages"}
      </button>
    </div>
  )
}
