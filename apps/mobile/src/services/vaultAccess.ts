export interface PickedVaultFile {
  displayName: string
  /** A persisted access handle: an iOS bookmark or an Android document URI. */
  bookmark: string
}

export interface VaultFileInfo {
  byteCount: number
  /** Replaces the stored bookmark, which the system can declare stale. */
  bookmark: string
}

/** The file was moved, deleted or trashed, is read-only, or access to it was revoked. */
export class VaultAccessError extends Error {
  override name = "VaultAccessError"
}

/** Access to a file in place, never to a copy. No method creates or truncates a file. */
export interface VaultAccess {
  /** False where the native modules are absent, as in Expo Go. */
  isAvailable(): boolean
  /** Returns null if canceled. Rejects with VaultAccessError if lasting access is not granted. */
  pickFile(): Promise<PickedVaultFile | null>
  getFileInfo(bookmark: string): Promise<VaultFileInfo>
  readBytes(bookmark: string, offset: number, length: number): Promise<Uint8Array>
  /** After a VaultAccessError nothing is written. Any other error can follow a partial write. */
  appendBytes(bookmark: string, bytes: Uint8Array): Promise<void>
}
