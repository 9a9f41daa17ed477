import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import type { Note } from "@/lib/database/schema"
import { useField, useFieldStore } from "@/lib/editor/fieldStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"
import { useLibrary } from "@/lib/library/LibraryContext"
import { suggestTags } from "@/lib/tags/parseTags"
import { listTags } from "@/lib/tags/repository"

import { TagChip } from "./TagChip"

/** The library's tags that match the text in the tags field. */
export function TagSuggestions({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const { database } = useLibrary()
  // Read once: a query would scan every note again after each save.
  const [existingTags] = useState(() => listTags(database))
  const { setField } = useFieldStore()
  const input = useField("tagInput").text
  const { commitTags } = useDetailCommits()
  const suggestions = suggestTags(existingTags, note.tags, input)

  async function addTag(tag: string): Promise<void> {
    setField("tagInput", { text: tag })
    await commitTags()
  }

  if (suggestions.length === 0) return null
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-1.5 px-4"
    >
      {suggestions.map(tag => (
        <TagChip
          key={tag}
          tag={tag}
          icon={Plus}
          label={t("editor.tags.add", { tag })}
          onPress={() => addTag(tag)}
        />
      ))}
    </ScrollView>
  )
}
