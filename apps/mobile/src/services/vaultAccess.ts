export interface PickedVaultFile {
  displayName: string
  /** A persisted access handle: an iOS bookmark or an Android document URI. */
  bookmark: string
}

export type PickedVaultDirectory = PickedVaultFile

export interface VaultFileInfo {
  byteCount: number
  /** Replaces the stored bookmark, which the system can declare stale. */
  bookmark: string
}

export interface VaultDirectoryListing {
  /** Includes a file that is not downloaded. Each bookmark depends on the directory's grant. */
  files: PickedVaultFile[]
  /** Replaces the stored bookmark, which the system can declare stale. */
  bookmark: string
}

/** The file or directory was moved, deleted or trashed, is read-only, or access was revoked. */
export class VaultAccessError extends Error {
  override name = "VaultAccessError"
}

/** The content is only in the cloud, and its download failed or timed out. */
export class VaultDownloadError extends VaultAccessError {
  override name = "VaultDownloadError"
}

/** The picked directory belongs to a provider whose files Margent cannot identify by name. */
export class UnsupportedDirectoryError extends Error {
  override name = "UnsupportedDirectoryError"
}

/** Access to files in place, never to copies. Only `createFile` creates one, and none truncates. */
export interface VaultAccess {
  /** False where the native modules are absent, as in Expo Go. */
  isAvailable(): boolean
  /** Returns null if canceled. Rejects with VaultAccessError if lasting access is not granted. */
  pickFile(): Promise<PickedVaultFile | null>
  /** Like `pickFile`. It can also reject with UnsupportedDirectoryError. */
  pickDirectory(): Promise<PickedVaultDirectory | null>
  listDirectory(directoryBookmark: string): Promise<VaultDirectoryListing>
  /**
   * Creates an empty file, which the provider can give another name. If `fileName` exists, it is
   * left unchanged, and the result is either that file or a new one with another name.
   */
  createFile(directoryBookmark: string, fileName: string): Promise<PickedVaultFile>
  getFileInfo(bookmark: string): Promise<VaultFileInfo>
  readBytes(bookmark: string, offset: number, length: number): Promise<Uint8Array>
  /** After a VaultAccessError nothing is written. Any other error can follow a partial write. */
  appendBytes(bookmark: string, bytes: Uint8Array): Promise<void>
}
