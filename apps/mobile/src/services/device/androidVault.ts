import { isRunningInExpoGo } from "expo"
import { File, FileMode } from "expo-file-system"

import { type VaultAccess, VaultAccessError } from "../vaultAccess"
import { openFileReader } from "./fileStore"
import { pickDocumentInPlace } from "./vaultPicker"

/** Reports any failure to open the document as lost access. */
function openDocument<Handle>(uri: string, openHandle: (uri: string) => Handle): Handle {
  try {
    // Opening for writing could recreate a missing document.
    if (!new File(uri).exists) throw new Error("document does not exist")
    return openHandle(uri)
  } catch (cause) {
    throw new VaultAccessError(`document ${uri} cannot be opened`, { cause })
  }
}

/** Uses the Storage Access Framework. A bookmark is a document URI with a persisted grant. */
export const androidVault: VaultAccess = {
  isAvailable: () => !isRunningInExpoGo(),
  async pickFile() {
    const document = await pickDocumentInPlace()
    return document && { displayName: document.displayName, bookmark: document.uri }
  },
  async getFileInfo(bookmark) {
    // `File.size` is the provider's metadata, which can lag behind a write.
    const reader = openDocument(bookmark, openFileReader)
    reader.close()
    return { byteCount: reader.byteCount, bookmark }
  },
  async readBytes(bookmark, offset, length) {
    const reader = openDocument(bookmark, openFileReader)
    return reader.readBytes(offset, length).finally(reader.close)
  },
  async appendBytes(bookmark, bytes) {
    const handle = openDocument(bookmark, uri => new File(uri).open(FileMode.Append))
    try {
      // A provider can ignore the append flag and start at offset 0.
      if (handle.size) handle.offset = handle.size
      await handle.writeBytes(bytes)
    } finally {
      handle.close()
    }
  },
}
