import type { BookmarkingResponse } from "@react-native-documents/picker"

import { VaultAccessError } from "../vaultAccess"
import { runPickerDialog } from "./documentPicker"

interface LastingGrant {
  uri: string
  /** Base64. */
  bookmark: string
}

export interface PickedDocument extends LastingGrant {
  displayName: string
}

function requireLastingGrant(response: BookmarkingResponse & { uri: string }): LastingGrant {
  // On Android this is also the result for a read-only file, which gives no write grant.
  if (response.bookmarkStatus !== "success") {
    throw new VaultAccessError(`lasting access was not granted: ${response.bookmarkError}`)
  }
  return { uri: response.uri, bookmark: response.bookmark }
}

/** Picks the original file and requests lasting access. Returns null if the picker is canceled. */
export function pickDocumentInPlace(): Promise<PickedDocument | null> {
  return runPickerDialog(async ({ pick, releaseSecureAccess }) => {
    const [document] = await pick({ mode: "open", requestLongTermAccess: true })
    await releaseSecureAccess([document.uri])
    return { ...requireLastingGrant(document), displayName: document.name ?? "" }
  })
}

/** Like `pickDocumentInPlace`. The grant covers every file in the directory. */
export function pickDirectoryInPlace(): Promise<LastingGrant | null> {
  return runPickerDialog(async ({ pickDirectory, releaseSecureAccess }) => {
    const directory = await pickDirectory({ requestLongTermAccess: true })
    await releaseSecureAccess([directory.uri])
    return requireLastingGrant(directory)
  })
}

export async function releaseLastingGrant(uri: string): Promise<void> {
  await runPickerDialog(({ releaseLongTermAccess }) => releaseLongTermAccess([uri]))
}
