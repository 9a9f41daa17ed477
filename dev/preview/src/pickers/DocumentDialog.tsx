import type { MemoryFile } from "@margent/stand-ins/memoryFile"

import { DiskFileInput, showPickerDialog } from "./PickerDialog"

export async function promptForDocument(): Promise<MemoryFile | null> {
  const files = await showPickerDialog<MemoryFile[]>("Files", submitResult => (
    <DiskFileInput label="Choose a file from disk" onSelect={submitResult} />
  ))
  return files?.[0] ?? null
}
