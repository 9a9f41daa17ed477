export type MimeType = "text/markdown" | "application/zip" | "image/png"

export interface Sharing {
  /** Rejects if the clipboard refuses `text`. */
  copyText(text: string): Promise<void>
  /** Resolves when the share sheet closes, also if nothing was shared. */
  shareFile(uri: string, mimeType: MimeType): Promise<void>
  shareText(text: string): Promise<void>
  /** False where the native module of `saveFile` is absent, as in Expo Go. */
  canSaveFile(): boolean
  /** Copies `uri` to a location from the system's save dialog. Returns false if that is canceled. */
  saveFile(uri: string, mimeType: MimeType): Promise<boolean>
  /** Returns a URI for `openReader` and `deleteTemporaryFile`, or null if the picker is canceled. */
  pickDocument(): Promise<string | null>
}
