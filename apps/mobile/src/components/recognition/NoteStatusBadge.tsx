import type { ReactNode } from "react"

import { Badge } from "@/components/ui/Badge"
import type { Note } from "@/lib/database/schema"
import { useNoteStatus, useNoteStatusLabel } from "@/lib/recognition/useStatus"

import { STATUS_APPEARANCES } from "./statusAppearances"

export function NoteStatusBadge({ note }: { note: Note }): ReactNode {
  const { state } = useNoteStatus(note)
  const label = useNoteStatusLabel(note)
  return <Badge label={label} {...STATUS_APPEARANCES[state]} />
}
