import type { TFunction } from "i18next"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/Badge"
import type { Note } from "@/lib/database/schema"
import { useAnnouncement } from "@/lib/feedback/useAnnouncement"
import { type BlockKind, getBlock } from "@/lib/notes/blocks"
import type { BlockProgress } from "@/lib/recognition/status"
import { useBlockProgress } from "@/lib/recognition/useStatus"
import { lacksUnreadableText } from "@/lib/wordCheck/flaggedWords"

import { STATUS_APPEARANCES, type StatusAppearance } from "./statusAppearances"

function getBadgeProps(
  t: TFunction,
  note: Note,
  kind: BlockKind,
  progress: BlockProgress
): (StatusAppearance & { label: string }) | null {
  const { state } = progress
  const hasResult = state === "done" || state === "noText" || state === "noMarks"
  if (hasResult && lacksUnreadableText(getBlock(note, kind))) {
    return { ...STATUS_APPEARANCES.noText, label: t("wordCheck.unreadable.message") }
  }
  switch (state) {
    case "recognizing":
    case "waiting":
      // Yellow is the excerpt's color, and has no contrast on that block.
      return {
        ...STATUS_APPEARANCES[state],
        variant: "neutral",
        label: t(`recognition.status.${state}`),
      }
    case "suggestion":
      // The suggestion itself follows the block's text, so it can be out of view.
      return {
        ...STATUS_APPEARANCES[state],
        variant: "neutral",
        label: t("editor.suggestion.hint"),
      }
    case "failed":
      return { ...STATUS_APPEARANCES.failed, label: t(`recognition.failure.${progress.reason}`) }
    case "noText":
      return { ...STATUS_APPEARANCES.noText, label: t(`recognition.emptyResult.${kind}`) }
    case "noMarks":
      return { ...STATUS_APPEARANCES.noText, label: t("recognition.emptyResult.detect") }
    default:
      return null
  }
}

/** Shows and announces a block's job, failure, suggestion or empty result, if it has one. */
export function BlockStatusBadge({ note, kind }: { note: Note; kind: BlockKind }): ReactNode {
  const { t } = useTranslation()
  const badgeProps = getBadgeProps(t, note, kind, useBlockProgress(note, kind))
  useAnnouncement(badgeProps?.label)
  return badgeProps && <Badge {...badgeProps} />
}
