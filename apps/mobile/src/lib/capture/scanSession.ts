import { type DetectResponse, MAX_IMAGE_EDGE_PX } from "@margent/shared"
import { createStore } from "zustand"

import { deleteTemporaryFiles } from "@/lib/files/temporaryFiles"
import {
  deleteUnsavedPhotos,
  storeUnsavedPhotos,
  type UnsavedPhoto,
} from "@/lib/files/unsavedPhotos"
import type { Library } from "@/lib/library/library"
import { earlyDetections } from "@/lib/recognition/earlyRequests"
import { detectMarks } from "@/lib/server/client"

export interface ScannedPage {
  photo: UnsavedPhoto
  detectionStatus: "waiting" | "running" | "finished"
  /** The printed page number, if detection has found one. */
  pageLabel: string | null
}

interface ScanState {
  pages: ScannedPage[]
  /** The photo that the next one replaces. */
  retakenPhoto: UnsavedPhoto | null
}

/** The pages that the scanner has taken. Each is a file in `unsaved/`, so a kill loses none. */
export class ScanSession {
  readonly store = createStore<ScanState>(() => ({ pages: [], retakenPhoto: null }))
  private isDetectionEnabled = false

  constructor(
    private readonly library: Library,
    private readonly bookId: string
  ) {}

  listPhotos(): UnsavedPhoto[] {
    return this.store.getState().pages.map(page => page.photo)
  }

  /** Null cancels the retake. */
  selectRetake(retakenPhoto: UnsavedPhoto | null): void {
    this.store.setState({ retakenPhoto })
  }

  /** Stores the camera's file. `replacedPhoto` is deleted only after that. */
  async addPhoto(cameraUri: string, replacedPhoto: UnsavedPhoto | null = null): Promise<void> {
    const target = { purpose: "page", bookId: this.bookId } as const
    const [photo] = await storeUnsavedPhotos(this.library, target, [cameraUri])
    const pages = [...this.store.getState().pages]
    const replacedIndex = pages.findIndex(page => page.photo === replacedPhoto)
    const index = replacedIndex < 0 ? pages.length : replacedIndex
    pages.splice(index, 0, { photo, detectionStatus: "waiting", pageLabel: null })
    this.store.setState({ pages })
    if (replacedPhoto) await this.discardPhotos([replacedPhoto])
    this.detectNextPage()
  }

  async discardPhotos(photos: UnsavedPhoto[]): Promise<void> {
    this.store.setState(({ pages }) => ({
      pages: pages.filter(page => !photos.includes(page.photo)),
      retakenPhoto: null,
    }))
    for (const photo of photos) earlyDetections.takeRequest(this.library, photo.uri)?.abort()
    await deleteUnsavedPhotos(this.library.files, photos)
  }

  /** Disabling lets a running request finish, because the import takes it over. */
  setDetectionEnabled(isEnabled: boolean): void {
    this.isDetectionEnabled = isEnabled
    this.detectNextPage()
  }

  private updatePage(photo: UnsavedPhoto, changes: Partial<ScannedPage>): void {
    this.store.setState(({ pages }) => ({
      pages: pages.map(page => (page.photo === photo ? { ...page, ...changes } : page)),
    }))
  }

  /** Detects one page at a time, so that only one photo is decoded in memory. */
  private detectNextPage(): void {
    const { pages } = this.store.getState()
    const isRunning = pages.some(page => page.detectionStatus === "running")
    const photo = pages.find(page => page.detectionStatus === "waiting")?.photo
    if (!this.isDetectionEnabled || isRunning || !photo) return

    this.updatePage(photo, { detectionStatus: "running" })
    const controller = new AbortController()
    const response = this.tryDetectMarks(photo, controller.signal)
    earlyDetections.storeRequest(this.library, photo.uri, {
      response,
      abort: () => controller.abort(),
    })
    void response.then(detection => {
      const pageLabel = detection?.pageLabel ?? detection?.pageNumber?.toString() ?? null
      this.updatePage(photo, { detectionStatus: "finished", pageLabel })
      this.detectNextPage()
    })
  }

  /** A failure is only logged: the import repeats the work, and reports its own failure. */
  private async tryDetectMarks(
    photo: UnsavedPhoto,
    signal: AbortSignal
  ): Promise<DetectResponse | null> {
    const { errorLog, files, images } = this.library
    try {
      const { uri } = await images.encodeJpeg(photo.uri, MAX_IMAGE_EDGE_PX)
      const deleteJpeg = (): Promise<void> => deleteTemporaryFiles(files, [uri])
      return await detectMarks(this.library, uri, signal).finally(deleteJpeg)
    } catch (error) {
      if (!signal.aborted) errorLog.recordError("scan.detect", error)
      return null
    }
  }
}
