import type { Library } from "@/lib/library/library"
import { getSettings } from "@/lib/settings/repository"

import { parseServerAddress } from "./serverAddress"

/** Returns the build's server, or null if it has none or one that a reader could not enter. */
export function getDefaultServerUrl({ defaultServerUrl }: Library): string | null {
  const address = parseServerAddress(defaultServerUrl ?? "")
  return address.isValid ? address.url : null
}

export function getServerUrl(library: Library): string | null {
  return getSettings(library.database).serverUrl ?? getDefaultServerUrl(library)
}

/** Returns the current server if the reader has agreed to send photos to it, or else null. */
export function getConsentedServerUrl(library: Library): string | null {
  const { consentGiven, consentServerUrl } = getSettings(library.database)
  return consentGiven && consentServerUrl === getServerUrl(library) ? consentServerUrl : null
}
