import { APP_VERSION } from "./appVersion"
import { describeError } from "./describeError"

export const MAX_ENTRY_COUNT = 50
const ENTRY_SEPARATOR = "\n\n"

/** The latest errors, without the reader's data. It needs no database and sends nothing. */
export interface ErrorLog {
  /** `operation` is a constant name such as "vault.append". Synchronous, and never throws. */
  recordError(operation: string, error: unknown): void
  /** Returns the entries, oldest first, or an empty string if there are none. */
  readText(): string
}

/** Synchronous, because the process can end right after an uncaught error. */
export interface ErrorLogStorage {
  readText(): string
  writeText(text: string): void
}

/** An entry's first line is its time and the app's version. */
function getEntryBody(entry: string): string {
  return entry.slice(entry.indexOf("\n") + 1)
}

/** While `storage` fails, as on a full disk, the entries remain in memory. */
export function createErrorLog(storage: ErrorLogStorage): ErrorLog {
  let entries: string[] = []

  /** A repeated error replaces its earlier entry, so that a retry loop evicts no other. */
  function addEntry(operation: string, error: unknown): void {
    const body = `${operation}: ${describeError(error)}`
    const otherEntries = entries.filter(entry => getEntryBody(entry) !== body)
    const entry = `${new Date().toISOString()} version ${APP_VERSION}\n${body}`
    entries = [...otherEntries, entry].slice(-MAX_ENTRY_COUNT)
  }

  try {
    entries = storage.readText().split(ENTRY_SEPARATOR).filter(Boolean)
  } catch (readError) {
    addEntry("errorLog.read", readError)
  }

  return {
    recordError(operation, error) {
      try {
        addEntry(operation, error)
        storage.writeText(entries.join(ENTRY_SEPARATOR))
      } catch (writeError) {
        addEntry("errorLog.write", writeError)
      }
    },
    readText: () => entries.join(ENTRY_SEPARATOR),
  }
}
