import { isRunningInExpoGo } from "expo"
import { setStringAsync } from "expo-clipboard"
import { getDocumentAsync } from "expo-document-picker"
import { Directory, File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform, Share } from "react-native"

import type { Sharing } from "../sharing"
import { runPickerDialog } from "./documentPicker"
import { deleteIfPresent } from "./fileStore"

/** Where expo-document-picker puts its copies, in the cache. */
const PICKER_DIRECTORY_NAME = "DocumentPicker"

export const sharing: Sharing = {
  async copyText(text) {
    const isCopied = await setStringAsync(text)
    if (!isCopied) throw new Error(`clipboard rejected text of length ${text.length}`)
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text })
  },
  canSaveFile: () => !isRunningInExpoGo(),
  async saveFile(uri, mimeType) {
    const results = await runPickerDialog(({ saveDocuments }) =>
      saveDocuments({ sourceUris: [uri], fileName: new File(uri).name, mimeType, copy: true })
    )
    if (results === null) return false
    const [{ error }] = results
    if (error) throw new Error(`file ${uri} was not saved: ${error}`)
    return true
  },
  async pickDocument() {
    const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME)
    // A restore that was killed has left its copy.
    deleteIfPresent(directory)
    // On Android the picker copies on the main thread, which a large file would block until an ANR.
    const copyToCacheDirectory = Platform.OS !== "android"
    // No type filter: providers report several MIME types for one kind of file.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory })
    if (!assets) return null
    if (copyToCacheDirectory) return assets[0].uri

    // A provider's own file is not always seekable.
    directory.create()
    const copy = new File(directory, "document")
    await new File(assets[0].uri).copy(copy)
    return copy.uri
  },
}
