import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MarkdownView } from "@/components/markdown/MarkdownView"
import { Text } from "@/components/ui/Text"
import type { Note } from "@/lib/database/schema"
import { escapeThought } from "@/lib/markdown/escapeThought"
import { normalizeText } from "@/lib/markdown/normalizeText"
import { convertToPlainText } from "@/lib/markdown/plainText"
import { describePage } from "@/lib/notes/describePage"
import { useSelectedNoteIds } from "@/lib/notes/selection"
import { findParagraphs } from "@/lib/notes/textSections"

import { AttentionBadges, FinishedBadge } from "./NoteBadges"
import { NoteCheckbox } from "./NoteCheckbox"
import { NotePressable } from "./NotePressable"
import { ReadNoteActions } from "./ReadNoteActions"
import { StarIcon } from "./Star"
import { TextSkeleton } from "./TextSkeleton"

function Excerpt({ text }: { text: string }): ReactNode {
  return (
    <View className="mt-1.5 gap-3 border-l-[3px] border-excerpt pl-3">
      {findParagraphs(text).map(({ start, end }) => (
        <Text key={start} variant="excerpt">
          {text.slice(start, end)}
        </Text>
      ))}
    </View>
  )
}

/** A note in the Read view, with all of its text. Selection mode moves none of it. */
export function ReadNote({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const isSelecting = useSelectedNoteIds() !== null
  const excerpt = normalizeText(note.excerptText)
  const thought = normalizeText(note.thoughtText)
  const tags = note.tags.map(tag => `#${tag}`)
  const screenReaderTexts = [excerpt, convertToPlainText(thought), ...tags]
  return (
    <View>
      <NotePressable note={note} texts={screenReaderTexts} className="pt-2">
        {excerpt !== "" && <Excerpt text={excerpt} />}
        <View className="pl-[15px]">
          <View className="gap-1.5 pt-1.5">
            <TextSkeleton note={note} />
            {thought !== "" && (
              <MarkdownView markdown={escapeThought(thought)} isSelectable={false} />
            )}
            <AttentionBadges note={note} />
          </View>
          <View className="-mt-1.5 flex-row items-end">
            <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-x-2 py-3">
              <Text variant="captionStrong">{describePage(note, t)}</Text>
              {tags.map(tag => (
                <Text key={tag} variant="caption" color="muted-foreground" className="max-w-full">
                  {tag}
                </Text>
              ))}
              {note.lastExportedAt !== null && <FinishedBadge note={note} />}
            </View>
            {/* The space of the actions, which selection mode replaces. */}
            <View className="h-11 w-19 flex-row items-center justify-end gap-5">
              {isSelecting && note.isStarred && <StarIcon size={20} />}
              <NoteCheckbox noteId={note.id} />
            </View>
          </View>
        </View>
      </NotePressable>
      {!isSelecting && <ReadNoteActions note={note} />}
    </View>
  )
}
