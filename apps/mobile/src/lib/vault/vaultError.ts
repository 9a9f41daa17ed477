import type { VaultFailureReason } from "@/lib/database/schema"
import { VaultAccessError, VaultDownloadError } from "@/services/vaultAccess"

/** An append is refused or impossible for `reason`. Nothing was written. */
export class AppendError extends Error {
  override name = "AppendError"
  readonly reason: VaultFailureReason

  constructor(reason: VaultFailureReason, message: string, options?: ErrorOptions) {
    super(message, options)
    this.reason = reason
  }
}

export function getFailureReason(error: unknown): VaultFailureReason {
  if (error instanceof VaultDownloadError) return "notDownloaded"
  if (error instanceof VaultAccessError) return "accessLost"
  return error instanceof AppendError ? error.reason : "writeFailed"
}
