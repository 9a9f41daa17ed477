import type { Library } from "@/lib/library/library"
import { getConsentedServerUrl, getServerUrl } from "@/lib/server/serverUrl"
import { getSettings } from "@/lib/settings/repository"

export function hasConsent(library: Library): boolean {
  return getConsentedServerUrl(library) !== null
}

/** Whether the reader has been asked about the current server, or told that there is none. */
export function isConsentAnswered(library: Library): boolean {
  const { consentServerUrl, isServerNoticeShown } = getSettings(library.database)
  const serverUrl = getServerUrl(library)
  return serverUrl === null ? isServerNoticeShown : serverUrl === consentServerUrl
}
