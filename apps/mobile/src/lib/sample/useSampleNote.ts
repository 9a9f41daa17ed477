import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useDatabaseQuery } from "@/lib/database/queries"
import { useWrite } from "@/lib/database/useWrite"
import { confirmAction } from "@/lib/feedback/dialog"
import { showToast } from "@/lib/feedback/toast"
import { resolveLanguage } from "@/lib/i18n/i18n"

import { listSampleNoteIds } from "./sampleIds"
import { addSampleNote, removeSampleNote } from "./sampleNote"

interface SampleActions {
  /** Adds the sample in the app's language, and opens it in the editor. */
  openSample: () => Promise<unknown>
  removeSample: () => Promise<void>
}

export function useHasSampleNote(): boolean {
  const options = { isSubscribed: useIsFocused() }
  return useDatabaseQuery(["sampleNoteIds"], listSampleNoteIds, options).length > 0
}

export function useSampleActions(): SampleActions {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { write } = useWrite()
  return {
    openSample: () =>
      write("sample.add", async library => {
        const noteId = await addSampleNote(library, resolveLanguage("system", [i18n.language]))
        navigation.navigate("NoteEditor", { noteId })
      }),
    async removeSample() {
      const isConfirmed = await confirmAction({
        title: t("guide.sample.removeQuestion"),
        message: t("guide.sample.removeMessage"),
        confirmLabel: t("guide.sample.remove"),
        variant: "destructive",
      })
      if (isConfirmed && (await write("sample.remove", removeSampleNote))) {
        showToast(t("guide.sample.removed"))
      }
    },
  }
}
