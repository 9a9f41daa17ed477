import "./pickers.css"

import type { MemoryFile } from "@margent/stand-ins/memoryFile"
import type { ReactNode } from "react"
import { flushSync } from "react-dom"
import { createRoot } from "react-dom/client"

/** Shows a modal dialog in place of a system picker. Resolves to null if it is canceled. */
export function showPickerDialog<Result>(
  title: string,
  renderContent: (submitResult: (result: Result | Promise<Result>) => void) => ReactNode
): Promise<Result | null> {
  const dialog = document.body.appendChild(document.createElement("dialog"))
  dialog.className = "picker"
  dialog.ariaLabel = title
  const root = createRoot(dialog)

  return new Promise(resolve => {
    function submitResult(result: Result | Promise<Result> | null): void {
      dialog.close()
      resolve(result)
    }
    dialog.addEventListener("close", () => {
      root.unmount()
      dialog.remove()
      resolve(null)
    })

    flushSync(() =>
      root.render(
        <>
          <header>
            <h2>{title}</h2>
            <button onClick={() => submitResult(null)}>Cancel</button>
          </header>
          {renderContent(submitResult)}
        </>
      )
    )
    dialog.showModal()
  })
}

async function readDiskFile(file: File): Promise<MemoryFile> {
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
}

interface DiskFileInputProps {
  label: string
  accept?: string
  isMultiple?: boolean
  onSelect: (files: Promise<MemoryFile[]>) => void
}

export function DiskFileInput({
  label,
  accept,
  isMultiple,
  onSelect,
}: DiskFileInputProps): ReactNode {
  return (
    <label className="picker-button">
      {label}
      <input
        type="file"
        accept={accept}
        multiple={isMultiple}
        onChange={event => onSelect(Promise.all([...(event.target.files ?? [])].map(readDiskFile)))}
      />
    </label>
  )
}
