import { setStringAsync } from "expo-clipboard"
import { getDocumentAsync } from "expo-document-picker"
import { shareAsync } from "expo-sharing"

import type { Sharing } from "../sharing"

export const sharing: Sharing = {
  async copyText(text) {
    const isCopied = await setStringAsync(text)
    if (!isCopied) throw new Error(`clipboard rejected text of length ${text.length}`)
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async pickDocument() {
    // No type filter: providers report several MIME types for one kind of file.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    return assets?.[0].uri ?? null
  },
}
