import type { Library } from "@/lib/library/library"
import { getConsentedServerUrl, getDefaultServerUrl, getServerUrl } from "@/lib/server/serverUrl"
import { getSettings, updateSettings } from "@/lib/settings/repository"

import { cancelAllJobs } from "./jobs"

export function hasConsent(library: Library): boolean {
  return getConsentedServerUrl(library) !== null
}

/** Whether the reader has been asked about the current server, or told that there is none. */
export function isConsentAnswered(library: Library): boolean {
  const { consentServerUrl, isServerNoticeShown } = getSettings(library.database)
  const serverUrl = getServerUrl(library)
  return serverUrl === null ? isServerNoticeShown : serverUrl === consentServerUrl
}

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

/** Stores a result of `parseServerAddress`, or null for no address. A change ends the consent. */
export function saveServerUrl(library: Library, serverUrl: string | null): void {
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
