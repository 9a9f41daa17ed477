import { useTranslation } from "react-i18next"

import { useLibraryMutation } from "@/lib/database/queries"
import { confirmAction } from "@/lib/feedback/dialog"
import { showToast } from "@/lib/feedback/toast"
import { useLibrary } from "@/lib/library/LibraryContext"
import { getServerUrl } from "@/lib/server/serverUrl"

import { hasConsent, isConsentAnswered } from "./consent"
import { saveConsent } from "./consentChanges"
import { countPendingNotes, recognizePendingNotes } from "./rerun"
import { useConsentPrompt } from "./useConsentPrompt"

export interface ConsentSetting {
  /** Switching on shows the consent sheet for a new server, then offers the pending notes. */
  setConsent(isGiven: boolean): Promise<void>
  /** Asks whether to upload the notes that were captured without consent, if there are any. */
  offerPendingNotes(): Promise<void>
}

export function useConsentSetting(): ConsentSetting {
  const { t } = useTranslation()
  const library = useLibrary()
  const { requestConsent } = useConsentPrompt()
  const { mutateAsync: saveAnswer } = useLibraryMutation(saveConsent)
  const { mutate: recognizeNotes } = useLibraryMutation(recognizePendingNotes, {
    onSuccess: () => showToast(t("recognition.pendingNotes.started")),
  })

  async function offerPendingNotes(): Promise<void> {
    const count = countPendingNotes(library.database)
    if (count === 0) return

    const isConfirmed = await confirmAction({
      title: t("recognition.pendingNotes.title", { count }),
      message: t("recognition.pendingNotes.message", { count }),
      confirmLabel: t("recognition.pendingNotes.recognize", { count }),
      cancelLabel: t("recognition.notNow"),
    })
    if (isConfirmed) recognizeNotes()
  }

  async function setConsent(isGiven: boolean): Promise<void> {
    const serverUrl = getServerUrl(library)
    if (serverUrl !== null && isConsentAnswered(library)) {
      // A failed write shows a toast and leaves the switch as it was.
      await Promise.allSettled([saveAnswer({ serverUrl, isGiven })])
    } else if (isGiven) {
      await requestConsent()
    }
    if (isGiven && hasConsent(library)) await offerPendingNotes()
  }

  return { setConsent, offerPendingNotes }
}
