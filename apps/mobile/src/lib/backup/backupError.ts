/** Keys under `backup.errors` in the text catalog. */
export type BackupErrorReason =
  | "notBackup"
  | "truncated"
  | "corrupt"
  | "unsupportedZip"
  | "newerVersion"
  | "unsafePath"
  | "backupTooLarge"
  | "libraryTooLarge"
  | "diskFull"

export class BackupError extends Error {
  readonly reason: BackupErrorReason

  constructor(reason: BackupErrorReason, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = "BackupError"
    this.reason = reason
  }
}
