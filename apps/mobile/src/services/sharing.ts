export interface Sharing {
  /** Rejects if the clipboard refuses `text`. */
  copyText(text: string): Promise<void>
  shareFile(uri: string, mimeType: "text/markdown" | "application/zip"): Promise<void>
  /** Returns a URI for `openReader` and `deleteTemporaryFile`, or null if the picker is canceled. */
  pickDocument(): Promise<string | null>
}
