import type { MemoryFile } from "@margent/stand-ins/memoryFile"

import { DiskFileInput, showPickerDialog } from "./PickerDialog"

export async function promptForDocument(): Promise<MemoryFile | null> {
  const files = await showPickerDialog<MemoryFile[]>("Files", submit => (
    <DiskFileInput label="Choose a file from disk" onSelect={submit} />
  ))
  return files?.[0] ?? null
}
