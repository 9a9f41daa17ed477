import type { ReactNode } from "react"
import { View } from "react-native"

import type { Note } from "@/lib/database/schema"
import { hasNoteText } from "@/lib/markdown/formatNoteMarkdown"
import { useNoteStatus } from "@/lib/recognition/useStatus"

/** Renders nothing unless `note` awaits its first text. */
export function TextSkeleton({ note }: { note: Note }): ReactNode {
  const { state } = useNoteStatus(note)
  const hasJob = state === "recognizing" || state === "waiting"
  if (!hasJob || hasNoteText(note)) return null
  return (
    <View className="gap-2.5 py-1.5">
      <View className="h-3 w-11/12 rounded-full bg-muted" />
      <View className="h-3 w-7/12 rounded-full bg-muted" />
    </View>
  )
}
