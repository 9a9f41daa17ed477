import { VaultAccessError } from "../vaultAccess"
import { runPickerDialog } from "./documentPicker"

export interface PickedDocument {
  displayName: string
  uri: string
  /** Base64. */
  bookmark: string
}

/** Picks the original file and requests lasting access. Returns null if the picker is canceled. */
export function pickDocumentInPlace(): Promise<PickedDocument | null> {
  return runPickerDialog(async ({ pick, releaseSecureAccess }) => {
    const [document] = await pick({ mode: "open", requestLongTermAccess: true })
    await releaseSecureAccess([document.uri])
    // On Android this is also the result for a read-only file, which gives no write grant.
    if (document.bookmarkStatus !== "success") {
      throw new VaultAccessError(`lasting access was not granted: ${document.bookmarkError}`)
    }
    return { displayName: document.name ?? "", uri: document.uri, bookmark: document.bookmark }
  })
}
