import type { Library } from "@/lib/library/library"
import { getDefaultServerUrl, getServerUrl } from "@/lib/server/serverUrl"
import { updateSettings } from "@/lib/settings/repository"

import { hasConsent } from "./consent"
import { cancelAllJobs } from "./jobs"

export interface ConsentAnswer {
  /** The server that the question named. */
  serverUrl: string
  isGiven: boolean
}

/** Stores the answer. Only jobs that were queued under a consent that still holds remain. */
export function saveConsent(library: Library, { serverUrl, isGiven }: ConsentAnswer): void {
  const isUnchanged = isGiven && hasConsent(library)
  library.database.transaction(transaction => {
    updateSettings(transaction, { consentGiven: isGiven, consentServerUrl: serverUrl })
    if (!isUnchanged) cancelAllJobs(transaction)
  })
}

/** Switches to `serverUrl`, a result of `parseServerAddress`. A new address ends the consent. */
export function saveServerUrl(library: Library, serverUrl: string): void {
  if (serverUrl === getServerUrl(library)) return

  library.database.transaction(transaction => {
    updateSettings(transaction, {
      serverUrl: serverUrl === getDefaultServerUrl(library) ? null : serverUrl,
      consentGiven: false,
      consentServerUrl: null,
    })
    cancelAllJobs(transaction)
  })
}
