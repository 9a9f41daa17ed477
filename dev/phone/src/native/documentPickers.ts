// expo-document-picker and @react-native-documents/picker (DocPicker.swift, DocSaver.swift and
// RNDocumentPickerModule.kt).
import { readFileSync, rmSync } from "node:fs"
import { basename, extname } from "node:path"

import { createCodedError } from "../bridge"
import type { Phone } from "../phone"

interface SaveOptions {
  sourceUris: string[]
  fileName?: string
  copy?: boolean
}

interface PickOptions {
  mode: "import" | "open"
  requestLongTermAccess?: boolean
}

/** A bookmark is the URI in base64, as on Android. */
function grantLastingAccess(uri: string): object {
  return { bookmarkStatus: "success", bookmark: btoa(uri) }
}

export function createDocumentPickerModules(phone: Phone): Record<string, object> {
  function copyToCache(path: string): string {
    return phone.writeCacheFile("DocumentPicker", extname(path), readFileSync(path))
  }

  function saveFile({ sourceUris, fileName, copy }: SaveOptions): object {
    const sourcePath = phone.getPath(sourceUris[0])
    const name = (phone.platform === "android" && fileName) || basename(sourcePath)
    const path = phone.writeExternalFile(name, readFileSync(sourcePath))
    if (phone.platform === "ios" && !copy) rmSync(sourcePath)
    phone.exportedPaths.push(path)
    return { uri: phone.getUri(path), name, error: null }
  }

  return {
    ExpoDocumentPicker: {
      async getDocumentAsync({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) {
        const [path] = phone.pickerResults.shift() ?? []
        if (!path) return { canceled: true, assets: null }
        const uri = copyToCacheDirectory ? copyToCache(path) : phone.getUri(path)
        return { canceled: false, assets: [{ uri, name: basename(path) }] }
      },
    },
    RNDocumentPicker: {
      async pick({ mode, requestLongTermAccess }: PickOptions) {
        const paths = phone.pickerResults.shift()
        if (!paths) throw createCodedError("OPERATION_CANCELED", "the picker was canceled")
        return paths.map(path => {
          const uri = mode === "open" ? phone.getUri(path) : copyToCache(path)
          const access = requestLongTermAccess && grantLastingAccess(uri)
          return { uri, name: basename(path), type: "application/octet-stream", ...access }
        })
      },
      async pickDirectory({ requestLongTermAccess }: PickOptions) {
        const [path] = phone.pickerResults.shift() ?? []
        if (!path) throw createCodedError("OPERATION_CANCELED", "the picker was canceled")
        const uri = phone.getDirectoryUri(path)
        return { uri, ...(requestLongTermAccess && grantLastingAccess(uri)) }
      },
      releaseSecureAccess: async () => null,
      // Android asks for the destination and writes in two calls.
      saveDocument: async (options: SaveOptions) => options,
      writeDocuments: async (options: SaveOptions) => [saveFile(options)],
    },
  }
}
