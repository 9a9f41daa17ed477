import { isRunningInExpoGo } from "expo"
import { File, FileMode } from "expo-file-system"
import { StorageAccessFramework } from "expo-file-system/legacy"

import {
  type PickedVaultFile,
  UnsupportedDirectoryError,
  type VaultAccess,
  VaultAccessError,
} from "../vaultAccess"
import { openFileReader } from "./fileStore"
import { pickDirectoryInPlace, pickDocumentInPlace, releaseLastingGrant } from "./vaultPicker"

/**
 * The provider of internal storage and SD cards, where Obsidian keeps its vaults. Its document ids
 * are paths. Other providers' ids are opaque, and expo-file-system reads no document's name.
 */
const DEVICE_STORAGE_URI_PREFIX = "content://com.android.externalstorage.documents/"
/** The provider adds the extension of any other known type, as in "Walden.md.txt". */
const MARKDOWN_MIME_TYPE = "text/markdown"

/** The last segment of `uri` is a document id, such as "primary:Vault/Walden.md" or "primary:". */
function describeDocument(uri: string): PickedVaultFile {
  const documentId = decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1))
  const [volumeName] = documentId.split(":", 1)
  const path = documentId.slice(volumeName.length + 1)
  return { displayName: path.slice(path.lastIndexOf("/") + 1) || volumeName, bookmark: uri }
}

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

/** Uses the Storage Access Framework. A bookmark is a document or tree URI with a persisted grant. */
export const androidVault: VaultAccess = {
  isAvailable: () => !isRunningInExpoGo(),
  async pickFile() {
    const document = await pickDocumentInPlace()
    return document && { displayName: document.displayName, bookmark: document.uri }
  },
  async pickDirectory() {
    const directory = await pickDirectoryInPlace()
    if (!directory) return null
    if (directory.uri.startsWith(DEVICE_STORAGE_URI_PREFIX)) return describeDocument(directory.uri)
    await releaseLastingGrant(directory.uri)
    throw new UnsupportedDirectoryError(`directory ${directory.uri} is not in device storage`)
  },
  async listDirectory(bookmark) {
    // `Directory.list` blocks JavaScript for one query per entry. This is one query, off its thread.
    const uris = await StorageAccessFramework.readDirectoryAsync(bookmark).catch(cause => {
      throw new VaultAccessError(`directory ${bookmark} cannot be read`, { cause })
    })
    return { files: uris.map(describeDocument), bookmark }
  },
  async createFile(bookmark, fileName) {
    const uri = await StorageAccessFramework.createFileAsync(bookmark, fileName, MARKDOWN_MIME_TYPE)
    return describeDocument(uri)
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
