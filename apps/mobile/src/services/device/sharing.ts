import { isRunningInExpoGo } from "expo"
import { setStringAsync } from "expo-clipboard"
import { getDocumentAsync } from "expo-document-picker"
import { Directory, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"

import type { Sharing } from "../sharing"
import { deleteIfPresent } from "./fileStore"

/** Where expo-document-picker puts its copies, in the cache. */
const PICKER_DIRECTORY_NAME = "DocumentPicker"

export const sharing: Sharing = {
  async copyText(text) {
    const isCopied = await setStringAsync(text)
    if (!isCopied) throw new Error(`clipboard rejected text of length ${text.length}`)
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async pickDocument() {
    // In Expo Go on Android, the copy would be outside the directories that the app can read.
    const copyToCacheDirectory = !(Platform.OS === "android" && isRunningInExpoGo())
    // A restore that was killed has left its copy.
    deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME))
    // No type filter: providers report several MIME types for one kind of file.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory })
    return assets?.[0].uri ?? null
  },
}
