import PenLine from "lucide-react-native/icons/pen-line"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { useFontScale, useHasLargeText } from "@/components/ui/useFontScale"
import type { Note } from "@/lib/database/schema"
import { convertToPlainText } from "@/lib/markdown/plainText"
import { formatNotePage } from "@/lib/notes/pageLabel"

import { AttentionBadges, FinishedBadge } from "./NoteBadges"
import { NoteCheckbox } from "./NoteCheckbox"
import { NotePressable } from "./NotePressable"
import { StarIcon } from "./Star"
import { TextSkeleton } from "./TextSkeleton"

/** Holds "p. 128–129" and "128–129 页". A longer label wraps, so the texts of all rows align. */
const PAGE_COLUMN_WIDTH_PT = 74

function getFirstLine(text: string): string {
  return text.trimStart().split("\n", 1)[0]
}

/** A column, or with large text a line of its own. */
function PageLabel({ note, isColumn }: { note: Note; isColumn: boolean }): ReactNode {
  const { t } = useTranslation()
  const width = PAGE_COLUMN_WIDTH_PT * useFontScale()
  return (
    <View
      className={isColumn ? "-mr-1.5 gap-1 pt-1" : "flex-row flex-wrap items-center gap-x-3"}
      style={isColumn && { width }}
    >
      <Text variant="captionStrong">
        {note.page === null
          ? t("common.noPage")
          : t("notes.shortPage", { page: formatNotePage(note) })}
      </Text>
      <FinishedBadge note={note} />
    </View>
  )
}

/** A note in the list: its page, the first line of each block and its status. */
export function NoteRow({ note }: { note: Note }): ReactNode {
  const hasPageColumn = !useHasLargeText()
  const excerpt = getFirstLine(note.excerptText)
  const thought = getFirstLine(convertToPlainText(note.thoughtText))
  return (
    <NotePressable note={note} texts={[excerpt, thought]} className="flex-row gap-3 py-3">
      <NoteCheckbox noteId={note.id} />
      {hasPageColumn && <PageLabel note={note} isColumn />}
      <View className="flex-1 gap-0.5">
        {!hasPageColumn && <PageLabel note={note} isColumn={false} />}
        <TextSkeleton note={note} />
        {excerpt !== "" && (
          <Text variant="excerpt" numberOfLines={1}>
            {excerpt}
          </Text>
        )}
        {thought !== "" && (
          <View className="min-h-6.5 flex-row items-center gap-1.5">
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
        <AttentionBadges note={note} />
      </View>
      {note.isStarred && (
        <View className="-ml-1 pt-[5px]">
          <StarIcon />
        </View>
      )}
    </NotePressable>
  )
}
