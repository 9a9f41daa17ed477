import { useNavigation } from "@react-navigation/native"
import PenLine from "lucide-react-native/icons/pen-line"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"

import { StarIcon } from "@/components/notes/Star"
import { Icon } from "@/components/ui/Icon"
import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { useFontScale } from "@/components/ui/useFontScale"
import { describePage } from "@/lib/notes/describePage"
import { useSearchResultNote } from "@/lib/search/queries"
import { selectMarkdownSnippetText, selectSnippetText } from "@/lib/search/snippet"

import { MarkedText } from "./MarkedText"

const THOUGHT_LINE_HEIGHT_PT = 21

export function SearchResultRow({ noteId, terms }: { noteId: string; terms: string[] }): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const fontScale = useFontScale()
  const note = useSearchResultNote(noteId)
  if (!note) return null

  function openNote(): void {
    Keyboard.dismiss()
    navigation.navigate("NoteEditor", { noteId })
  }

  const { tags } = note
  const excerptText = selectSnippetText(note.excerptText, note.excerptDraft, terms)
  const thoughtMarkdown = selectSnippetText(note.thoughtText, note.thoughtDraft, terms)
  const thoughtText = selectMarkdownSnippetText(thoughtMarkdown, terms)
  return (
    <Pressable
      role="button"
      onPress={openNote}
      className="gap-1.5 border-t border-border px-4 py-3 active:bg-muted"
    >
      {excerptText !== "" && (
        <View className="border-l-[3px] border-excerpt pl-3">
          <Text variant="excerpt" numberOfLines={3}>
            <MarkedText text={excerptText} terms={terms} />
          </Text>
        </View>
      )}
      {thoughtText !== "" && (
        <View className="flex-row gap-1.5">
          <View className="justify-center" style={{ height: THOUGHT_LINE_HEIGHT_PT * fontScale }}>
            <Icon icon={PenLine} color="thought-foreground" size={15} />
          </View>
          <Text variant="secondary" color="thought-foreground" numberOfLines={2} className="flex-1">
            <MarkedText text={thoughtText} terms={terms} />
          </Text>
        </View>
      )}
      <View className="flex-row items-center gap-3">
        <Text variant="captionStrong">{describePage(note, t)}</Text>
        <Text variant="caption" color="muted-foreground" numberOfLines={1} className="flex-1">
          <MarkedText text={tags.map(tag => `#${tag}`).join(" ")} terms={terms} />
        </Text>
        {note.isStarred && (
          <View role="img" aria-label={t("notes.star.starred")}>
            <StarIcon />
          </View>
        )}
      </View>
    </Pressable>
  )
}
