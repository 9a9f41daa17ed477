import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core"

import type { Camera } from "./camera"
import type { ErrorLog } from "./errorLog"
import type { FileStore } from "./fileStore"
import type { ImageProcessor } from "./imageProcessor"
import type { Network } from "./network"
import type { PhotoPicker } from "./photoPicker"
import type { Sharing } from "./sharing"
import type { System } from "./system"
import type { VaultAccess } from "./vaultAccess"

/** A connection or an open transaction. Transaction callbacks must be synchronous. */
export type Database = BaseSQLiteDatabase<"sync", unknown>

/** All that the app needs from a device. The entry point passes an implementation to `App`. */
export interface Services {
  /** Returns the same connection on each call, not migrated. Throws if the file cannot be opened. */
  openDatabase(): Database
  /** Returns a random nanoid. */
  createId(): string
  /** The server address of this build, or null if it has none. */
  defaultServerUrl: string | null
  /** The privacy policy of this build, or null if it has none. */
  privacyPolicyUrl: string | null
  camera: Camera
  errorLog: ErrorLog
  files: FileStore
  images: ImageProcessor
  network: Network
  photos: PhotoPicker
  sharing: Sharing
  system: System
  vault: VaultAccess
}
