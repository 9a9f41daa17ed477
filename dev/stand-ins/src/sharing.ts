import type { Sharing } from "@/services/sharing"

import type { FileStoreControls } from "./fileStore"
import type { MemoryFile } from "./memoryFile"

export interface SharedFile extends MemoryFile {
  mimeType: string
}

export interface SharingOptions {
  onCopy?: (text: string) => void
  onShare?: (file: SharedFile) => void
  /** Called for a document picker that has no queued result. */
  promptForDocument?: () => Promise<MemoryFile | null>
}

export interface SharingControls {
  clipboardText: string
  isClipboardFailing: boolean
  isSaveDialogCanceled: boolean
  /** The files that were shared or saved. */
  readonly sharedFiles: SharedFile[]
  readonly sharedTexts: string[]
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
    isSaveDialogCanceled: false,
    sharedFiles: [],
    sharedTexts: [],
    enqueueDocument: document => void queuedDocuments.push(document),
  }

  async function shareFile(uri: string, mimeType: string): Promise<void> {
    const file = { ...files.readFile(uri), mimeType }
    controls.sharedFiles.push(file)
    onShare?.(file)
  }

  const service: Sharing = {
    async copyText(text) {
      if (controls.isClipboardFailing) {
        throw new Error(`clipboard rejected text of length ${text.length}`)
      }
      controls.clipboardText = text
      onCopy?.(text)
    },
    shareFile,
    async shareText(text) {
      controls.sharedTexts.push(text)
      onShare?.({ name: "text.txt", bytes: new TextEncoder().encode(text), mimeType: "text/plain" })
    },
    canSaveFile: () => true,
    async saveFile(uri, mimeType) {
      if (controls.isSaveDialogCanceled) return false
      await shareFile(uri, mimeType)
      return true
    },
    async pickDocument() {
      const document =
        queuedDocuments.length > 0 ? queuedDocuments.shift() : await promptForDocument?.()
      return document ? files.addTemporaryFile(document) : null
    },
  }

  return { service, controls }
}
