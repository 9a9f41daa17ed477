import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useLibraryMutation } from "@/lib/database/queries"
import { confirmAction } from "@/lib/feedback/dialog"
import { useLibrary } from "@/lib/library/LibraryContext"
import { formatServerName } from "@/lib/server/serverAddress"
import { getServerUrl } from "@/lib/server/serverUrl"
import { useUpdateSettings } from "@/lib/settings/queries"

import { hasConsent, isConsentAnswered } from "./consent"
import { saveConsent } from "./consentChanges"

/** Each function resolves to whether consent is on. Without a server it can open that screen. */
export interface ConsentPrompt {
  /** Asks unless the reader has already answered for the current server. */
  askConsentOnce(): Promise<boolean>
  /** Asks unless consent is on, so also after an earlier "Not now". */
  requestConsent(): Promise<boolean>
}

export function useConsentPrompt(): ConsentPrompt {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const updateSettings = useUpdateSettings()
  const { mutateAsync: saveAnswer } = useLibraryMutation(saveConsent)

  async function offerServerSetup(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("recognition.noServer.title"),
      message: t("recognition.noServer.message"),
      confirmLabel: t("recognition.noServer.open"),
      cancelLabel: t("recognition.notNow"),
    })
    updateSettings({ isServerNoticeShown: true })
    if (isConfirmed) navigation.navigate("Server")
  }

  async function askForServer(serverUrl: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("recognition.consent.title"),
      message: t("recognition.consent.message", { server: formatServerName(serverUrl) }),
      confirmLabel: t("recognition.consent.allow"),
      cancelLabel: t("recognition.notNow"),
    })
    // A failed write shows a toast and leaves consent off.
    await Promise.allSettled([saveAnswer({ serverUrl, isGiven: isConfirmed })])
  }

  async function requestConsent(): Promise<boolean> {
    if (hasConsent(library)) return true
    const serverUrl = getServerUrl(library)
    await (serverUrl === null ? offerServerSetup() : askForServer(serverUrl))
    return hasConsent(library)
  }

  async function askConsentOnce(): Promise<boolean> {
    return isConsentAnswered(library) ? hasConsent(library) : requestConsent()
  }

  return { askConsentOnce, requestConsent }
}
