import { useConsentedServerUrl } from "@/lib/server/queries"

export function useHasConsent(): boolean {
  return useConsentedServerUrl() !== null
}
