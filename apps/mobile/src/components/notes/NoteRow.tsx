import Check from "lucide-react-native/icons/check"
import PenLine from "lucide-react-native/icons/pen-line"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { NoteStatusBadge } from "@/components/recognition/NoteStatusBadge"
import { Badge } from "@/components/ui/Badge"
import { Icon } from "@/components/ui/Icon"
import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { useCheckBadge } from "@/components/wordCheck/useCheckBadge"
import type { Note } from "@/lib/database/schema"
import { describePage } from "@/lib/notes/describePage"
import { toggleNoteSelection, useSelectedNoteIds } from "@/lib/notes/selection"
import { useNoteStatus, useNoteStatusLabel } from "@/lib/recognition/useStatus"
import { mergeClassNames } from "@/lib/theme/classNames"

function getFirstLine(text: string): string {
  return text.trimStart().split("\n", 1)[0]
}

function Checkbox({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "mt-0.5 size-[22px] items-center justify-center rounded-sm border-2",
        isChecked ? "border-foreground bg-foreground" : "border-muted-foreground"
      )}
    >
      {isChecked && <Icon icon={Check} color="background" size={16} />}
    </View>
  )
}

function TextSkeleton(): ReactNode {
  return (
    <View className="gap-2.5 py-1.5">
      <View className="h-3 w-11/12 rounded-full bg-muted" />
      <View className="h-3 w-7/12 rounded-full bg-muted" />
    </View>
  )
}

interface NoteRowProps {
  note: Note
  onOpen: () => void
}

export function NoteRow({ note, onOpen }: NoteRowProps): ReactNode {
  const { t } = useTranslation()
  const selectedNoteIds = useSelectedNoteIds()
  const { state } = useNoteStatus(note)
  const statusLabel = useNoteStatusLabel(note)
  const checkBadge = useCheckBadge(note)

  const pageLabel = describePage(note, t)
  const excerpt = getFirstLine(note.excerptText)
  const thought = getFirstLine(note.thoughtText)
  const isAwaitingText = !excerpt && !thought && (state === "recognizing" || state === "waiting")
  return (
    <Pressable
      role={selectedNoteIds ? "checkbox" : "button"}
      aria-checked={selectedNoteIds?.has(note.id)}
      aria-label={[pageLabel, excerpt, thought, checkBadge?.label, statusLabel]
        .filter(Boolean)
        .join(", ")}
      onPress={() => (selectedNoteIds ? toggleNoteSelection(note.id) : onOpen())}
      onLongPress={() => toggleNoteSelection(note.id)}
      className="flex-row gap-3 border-t border-border px-4 py-3 active:bg-muted"
    >
      {selectedNoteIds && <Checkbox isChecked={selectedNoteIds.has(note.id)} />}
      <Text variant="captionStrong" className="min-w-13 pt-1">
        {pageLabel}
      </Text>
      <View className="flex-1 gap-0.5">
        {isAwaitingText && <TextSkeleton />}
        {excerpt !== "" && (
          <Text variant="excerpt" numberOfLines={1}>
            {excerpt}
          </Text>
        )}
        {thought !== "" && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={PenLine} color="thought-foreground" size={15} />
            <Text
              variant="secondary"
              color="thought-foreground"
              numberOfLines={1}
              className="flex-1"
            >
              {thought}
            </Text>
          </View>
        )}
        <View className="flex-row flex-wrap gap-x-2.5 gap-y-1 pt-0.5">
          <NoteStatusBadge note={note} />
          {checkBadge && <Badge {...checkBadge} />}
        </View>
      </View>
    </Pressable>
  )
}
