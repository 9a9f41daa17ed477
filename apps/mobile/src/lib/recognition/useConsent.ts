import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useWrite } from "@/lib/database/useWrite"
import { askChoice, confirmAction } from "@/lib/feedback/dialog"
import { showToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import { useConsentedServerUrl } from "@/lib/server/queries"
import { formatServerName } from "@/lib/server/serverAddress"
import { getServerUrl } from "@/lib/server/serverUrl"
import { updateSettings } from "@/lib/settings/repository"

import { type ConsentAnswer, hasConsent, isConsentAnswered, saveConsent } from "./consent"
import { countPendingNotes, recognizePendingNotes } from "./rerun"

export function useHasConsent(): boolean {
  return useConsentedServerUrl() !== null
}

/** A dismissed question stores nothing, so it is asked again. */
export interface ConsentActions {
  /** Asks unless consent is on, so also after "Not now". Resolves to whether consent is on. */
  requestConsent(): Promise<boolean>
  /** Like `requestConsent`, unless the reader has already answered for the current server. */
  askConsentOnce(): Promise<boolean>
  /** Says once, before a photo is taken, that there is no server. Resolves to whether to go on. */
  confirmMissingServer(): Promise<boolean>
  /** Switching on shows the consent sheet for a new server, then offers the pending notes. */
  setConsent(isGiven: boolean): Promise<void>
  /** Asks whether to upload the notes that were captured without consent, if there are any. */
  offerPendingNotes(): Promise<void>
}

export function useConsent(): ConsentActions {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  const { write } = useWrite()

  async function saveAnswer(answer: ConsentAnswer): Promise<void> {
    await write("consent.save", () => saveConsent(library, answer))
  }

  /** Resolves to whether the reader chose to go on without a server. */
  async function offerServerSetup(): Promise<boolean> {
    const answer = await askChoice({
      title: t("recognition.noServer.title"),
      message: t("recognition.noServer.message"),
      choices: [{ value: "open", label: t("recognition.noServer.open"), variant: "primary" }],
      cancelLabel: t("recognition.notNow"),
      cancelValue: "decline",
    })
    if (answer === null) return false
    await write("settings.update", ({ database }) =>
      updateSettings(database, { isServerNoticeShown: true })
    )
    if (answer === "open") navigation.navigate("Server")
    return answer === "decline"
  }

  async function confirmMissingServer(): Promise<boolean> {
    return getServerUrl(library) !== null || isConsentAnswered(library) || offerServerSetup()
  }

  async function askConsent(serverUrl: string): Promise<void> {
    const answer = await askChoice({
      title: t("recognition.consent.title"),
      message: t("recognition.consent.message", { server: formatServerName(serverUrl) }),
      choices: [{ value: "allow", label: t("recognition.consent.allow"), variant: "primary" }],
      cancelLabel: t("recognition.notNow"),
      cancelValue: "decline",
    })
    if (answer !== null) await saveAnswer({ serverUrl, isGiven: answer === "allow" })
  }

  async function requestConsent(): Promise<boolean> {
    if (hasConsent(library)) return true
    const serverUrl = getServerUrl(library)
    await (serverUrl === null ? offerServerSetup() : askConsent(serverUrl))
    return hasConsent(library)
  }

  async function askConsentOnce(): Promise<boolean> {
    return isConsentAnswered(library) ? hasConsent(library) : requestConsent()
  }

  async function offerPendingNotes(): Promise<void> {
    const count = countPendingNotes(library.database)
    if (count === 0) return

    const isConfirmed = await confirmAction({
      title: t("recognition.pendingNotes.title", { count }),
      message: t("recognition.pendingNotes.message", { count }),
      confirmLabel: t("recognition.pendingNotes.recognize", { count }),
      cancelLabel: t("recognition.notNow"),
    })
    if (isConfirmed && (await write("recognition.enqueuePending", recognizePendingNotes))) {
      showToast(t("recognition.pendingNotes.started"))
    }
  }

  async function setConsent(isGiven: boolean): Promise<void> {
    const serverUrl = getServerUrl(library)
    if (serverUrl !== null && isConsentAnswered(library)) await saveAnswer({ serverUrl, isGiven })
    else if (isGiven) await requestConsent()
    if (isGiven && hasConsent(library)) await offerPendingNotes()
  }

  return { requestConsent, askConsentOnce, confirmMissingServer, setConsent, offerPendingNotes }
}
