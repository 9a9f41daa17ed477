import type { Sharing } from "@/services/sharing"

import type { FileStoreControls } from "./fileStore"
import type { MemoryFile } from "./memoryFile"

export interface SharedFile extends MemoryFile {
  mimeType: string
}

export interface SharingOptions {
  onCopy?: (text: string) => void
  onShare?: (file: SharedFile) => void
  /** Answers a document picker for which no result is queued. */
  promptForDocument?: () => Promise<MemoryFile | null>
}

export interface SharingControls {
  clipboardText: string
  isClipboardFailing: boolean
  readonly sharedFiles: SharedFile[]
  /** Queues the result of one document picker. Null cancels it. */
  enqueueDocument(document: MemoryFile | null): void
}

export function createSharingStandIn(
  files: FileStoreControls,
  { onCopy, onShare, promptForDocument }: SharingOptions = {}
): { service: Sharing; controls: SharingControls } {
  const queuedDocuments: (MemoryFile | null)[] = []
  const controls: SharingControls = {
    clipboardText: "",
    isClipboardFailing: false,
    sharedFiles: [],
    enqueueDocument: document => void queuedDocuments.push(document),
  }

  const service: Sharing = {
    async copyText(text) {
      if (controls.isClipboardFailing) {
        throw new Error(`clipboard rejected text of length ${text.length}`)
      }
      controls.clipboardText = text
      onCopy?.(text)
    },
    async shareFile(uri, mimeType) {
      const file = { ...files.readFile(uri), mimeType }
      controls.sharedFiles.push(file)
      onShare?.(file)
    },
    async pickDocument() {
      const document =
        queuedDocuments.length > 0 ? queuedDocuments.shift() : await promptForDocument?.()
      return document ? files.addTemporaryFile(document) : null
    },
  }

  return { service, controls }
}
