import type { VaultFailureReason } from "@/lib/database/schema"
import { VaultAccessError } from "@/services/vaultAccess"

/** The file is accessible, but an append to it is refused. */
export class UnsupportedFileError extends Error {
  override name = "UnsupportedFileError"
  readonly reason: VaultFailureReason

  constructor(reason: "notUtf8" | "tooLarge", message: string, options?: ErrorOptions) {
    super(message, options)
    this.reason = reason
  }
}

export function getFailureReason(error: unknown): VaultFailureReason {
  if (error instanceof VaultAccessError) return "accessLost"
  return error instanceof UnsupportedFileError ? error.reason : "writeFailed"
}
