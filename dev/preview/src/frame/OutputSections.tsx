import type { SharedFile } from "@margent/stand-ins/sharing"
import type { ReactNode } from "react"
import { type StoreApi, useStore } from "zustand"

import type { DeviceOutput } from "../device/previewDevice"

function downloadFile({ name, bytes, mimeType }: SharedFile): void {
  const link = document.createElement("a")
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  link.download = name
  link.click()
  URL.revokeObjectURL(link.href)
}

export function OutputSections({ store }: { store: StoreApi<DeviceOutput> }): ReactNode {
  const { vaultFiles, sharedFiles, clipboardText } = useStore(store)
  const vaultEntries = Object.entries(vaultFiles)
  return (
    <>
      <section>
        <h2>Vault</h2>
        {vaultEntries.length === 0 && <p>Choose a vault file in the app to see its content.</p>}
        {vaultEntries.map(([fileName, bytes]) => (
          <details key={fileName} open>
            <summary>{fileName}</summary>
            <pre tabIndex={0}>{new TextDecoder().decode(bytes) || "(empty)"}</pre>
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
