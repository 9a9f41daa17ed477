import { createDatabaseStandIn } from "@margent/stand-ins/database"
import { strFromU8, strToU8 } from "fflate"
import { get, set } from "idb-keyval"
import initSqlJs from "sql.js"
import sqlWasmUrl from "sql.js/dist/sql-wasm-browser.wasm"

import type { Database } from "@/services/services"

import { databaseStore } from "./persistence"

const STORAGE_KEY = "margent.db"

async function loadBytes(): Promise<Uint8Array | undefined> {
  const unloadSnapshot = localStorage.getItem(STORAGE_KEY)
  if (unloadSnapshot !== null) {
    await set(STORAGE_KEY, strToU8(unloadSnapshot, true), databaseStore)
    localStorage.removeItem(STORAGE_KEY)
  }
  return get<Uint8Array>(STORAGE_KEY, databaseStore)
}

/** Opens a sql.js database that is saved to IndexedDB after each write. */
export async function openPersistentDatabase(): Promise<Database> {
  const [sqlModule, bytes] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    loadBytes(),
  ])
  const { database, exportBytes } = createDatabaseStandIn(sqlModule, {
    bytes,
    onWrite: scheduleSave,
  })
  let isDirty = false
  let isSaving = false

  function scheduleSave(): void {
    isDirty = true
    // Transactions are synchronous, so a microtask runs after their end.
    if (!isSaving) queueMicrotask(saveChanges)
    isSaving = true
  }

  async function saveChanges(): Promise<void> {
    while (isDirty) {
      isDirty = false
      await set(STORAGE_KEY, exportBytes(), databaseStore)
    }
    isSaving = false
  }

  // An unloading page aborts its IndexedDB transactions; localStorage is synchronous.
  window.addEventListener("pagehide", () => {
    if (isSaving) localStorage.setItem(STORAGE_KEY, strFromU8(exportBytes(), true))
  })

  return database
}
