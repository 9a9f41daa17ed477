import type { FileStoreOptions, StoredEntry } from "@margent/stand-ins/fileStore"
import { clear, createStore, del, entries, set } from "idb-keyval"

export const databaseStore = createStore("margent-database", "entries")
const fileStore = createStore("margent-files", "entries")
const vaultStore = createStore("margent-vault", "entries")

export async function loadPersistentFiles(): Promise<FileStoreOptions> {
  return {
    entries: new Map(await entries<string, StoredEntry>(fileStore)),
    onChange: (path, entry) => (entry ? set(path, entry, fileStore) : del(path, fileStore)),
  }
}

export async function loadVaultFiles(): Promise<Map<string, Uint8Array>> {
  return new Map(await entries<string, Uint8Array>(vaultStore))
}

/** Null deletes the file. */
export function saveVaultFile(fileName: string, bytes: Uint8Array | null): Promise<void> {
  return bytes ? set(fileName, bytes, vaultStore) : del(fileName, vaultStore)
}

/** The app must not be running, because it would save its data again. */
export async function deletePersistentData(): Promise<void> {
  await Promise.all([databaseStore, fileStore, vaultStore].map(store => clear(store)))
  localStorage.clear()
}
