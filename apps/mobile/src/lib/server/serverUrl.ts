import type { Settings } from "@/lib/database/schema"
import type { Library } from "@/lib/library/library"
import { getSettings } from "@/lib/settings/repository"

import { parseServerAddress } from "./serverAddress"

/** Returns the build's server, or null if it has none or one that a reader could not enter. */
export function getDefaultServerUrl({ defaultServerUrl }: Library): string | null {
  const address = parseServerAddress(defaultServerUrl ?? "")
  return address.isValid ? address.url : null
}

export function getServerUrl(
  library: Library,
  settings: Settings = getSettings(library.database)
): string | null {
  return settings.serverUrl ?? getDefaultServerUrl(library)
}

/** Returns the current server if the reader has agreed to send photos to it, or else null. */
export function getConsentedServerUrl(library: Library): string | null {
  const settings = getSettings(library.database)
  const serverUrl = getServerUrl(library, settings)
  return settings.consentGiven && settings.consentServerUrl === serverUrl ? serverUrl : null
}
