export type CameraResult =
  { status: "captured"; uri: string } | { status: "canceled" } | { status: "denied" }

/** URIs name the picker's temporary files, in any format and orientation. */
export interface PhotoPicker {
  /** Requests the camera permission first. */
  takePhoto(): Promise<CameraResult>
  /** Returns URIs in selection order, or an empty array if the picker is canceled. */
  pickPhotos(maxCount: number): Promise<string[]>
  /** Returns, once, the result of a picker during which Android killed the process. */
  getPendingPhotos(): Promise<string[]>
}
