export type CameraResult =
  { status: "captured"; uri: string } | { status: "canceled" } | { status: "denied" }

/** URIs name the picker's temporary files, in any format and orientation. */
export interface PhotoPicker {
  /** Requests the camera permission first. */
  takePhoto(): Promise<CameraResult>
  /** Returns URIs in selection order, or an empty array if the picker is canceled. */
  pickPhotos(maxCount: number): Promise<string[]>
  /**
   * Returns the photos of a picker that opened after `startTimeMs`, behind which Android destroyed
   * the app. It can restart the app instead, which then calls it again.
   */
  recoverPhotos(startTimeMs: number): Promise<string[]>
}
