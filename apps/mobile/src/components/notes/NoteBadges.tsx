import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { STATUS_APPEARANCES } from "@/components/recognition/statusAppearances"
import { Badge } from "@/components/ui/Badge"
import { useCheckBadge } from "@/components/wordCheck/useCheckBadge"
import type { Note } from "@/lib/database/schema"
import type { NoteStatus } from "@/lib/recognition/status"
import { useNoteStatus, useNoteStatusLabel } from "@/lib/recognition/useStatus"

function isFinished(state: NoteStatus["state"]): state is "done" | "appended" {
  return state === "done" || state === "appended"
}

/** The quiet status of a note that needs nothing. Renders nothing for any other. */
export function FinishedBadge({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const { state } = useNoteStatus(note)
  return (
    isFinished(state) && (
      <Badge label={t(`notes.finished.${state}`)} {...STATUS_APPEARANCES[state]} />
    )
  )
}

/** Any other status, and the words to check. */
export function AttentionBadges({ note }: { note: Note }): ReactNode {
  const { state } = useNoteStatus(note)
  const statusLabel = useNoteStatusLabel(note)
  const checkBadge = useCheckBadge(note)
  if (isFinished(state) && !checkBadge) return null
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-1 pt-0.5">
      {!isFinished(state) && <Badge label={statusLabel} {...STATUS_APPEARANCES[state]} />}
      {checkBadge && <Badge {...checkBadge} />}
    </View>
  )
}
