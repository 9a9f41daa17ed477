import { StackActions, useNavigation } from "@react-navigation/native"
import ImageOff from "lucide-react-native/icons/image-off"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/ui/EmptyState"
import { useLibrary } from "@/lib/library/LibraryContext"
import { readStoredMask, updateNoteMask } from "@/lib/mask/repository"

import { MaskEditor } from "./MaskEditor"
import { MaskHeader } from "./MaskHeader"

/** Reopens the mask of a note's first image. */
export function StoredNoteMask({ noteId }: { noteId: string }): ReactNode {
  const { t } = useTranslation()
  const library = useLibrary()
  const navigation = useNavigation()
  // Read once: it is the editor's initial state.
  const [storedMask] = useState(() => readStoredMask(library, noteId))

  if (!storedMask) {
    return (
      <>
        <MaskHeader title={t("mask.editTitle")} />
        <EmptyState
          icon={ImageOff}
          title={t("mask.missingPhoto.title")}
          message={t("mask.missingPhoto.message")}
        />
      </>
    )
  }
  return (
    <MaskEditor
      title={t("mask.editTitle")}
      initialMask={storedMask}
      initialPage={storedMask.page}
      leavePrompt={{ title: t("mask.leave.editTitle"), message: t("mask.leave.editMessage") }}
      saveMask={mask => updateNoteMask(library, storedMask, mask)}
      onSaved={() => navigation.dispatch(StackActions.popTo("NoteEditor", { noteId }))}
    />
  )
}
