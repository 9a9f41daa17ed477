import type { SharedFile } from "@margent/stand-ins/sharing"
import type { ReactNode } from "react"
import { useStore } from "zustand"

import type { PreviewDevice } from "../device/previewDevice"

const MAX_OPEN_FILE_COUNT = 3

function downloadFile({ name, bytes, mimeType }: SharedFile): void {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
}

export function OutputSections({ device }: { device: PreviewDevice }): ReactNode {
  const { vaultFiles, sharedFiles, clipboardText } = useStore(device.output)
  const vaultEntries = Object.entries(vaultFiles)
  return (
    <>
      <section>
        <h2>Vault</h2>
        {vaultEntries.length === 0 && (
          <p>Choose a vault folder or file in the app to see its content.</p>
        )}
        {vaultEntries.map(([fileName, bytes]) => (
          <details key={fileName} open={vaultEntries.length <= MAX_OPEN_FILE_COUNT}>
            <summary>{fileName}</summary>
            <pre tabIndex={0}>{new TextDecoder().decode(bytes) || "(empty)"}</pre>
            <button
              className="preview-download"
              onClick={() => void device.controls.vault.deleteFile(fileName)}
            >
              Delete file
            </button>
          </details>
        ))}
      </section>
      <section>
        <h2>Shared files</h2>
        {sharedFiles.length === 0 && <p>Files that the app shares appear here as downloads.</p>}
        {sharedFiles.map((file, index) => (
          <button key={index} className="preview-download" onClick={() => downloadFile(file)}>
            {file.name}
          </button>
        ))}
      </section>
      {clipboardText !== "" && (
        <section>
          <h2>Clipboard</h2>
          <pre tabIndex={0}>{clipboardText}</pre>
        </section>
      )}
    </>
  )
}
