import Plus from "lucide-react-native/icons/plus"
import { type ReactNode, useState } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import type { Note } from "@/lib/database/schema"
import type { EditorFields } from "@/lib/editor/editorForm"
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
  const { control, setValue, clearErrors } = useFormContext<EditorFields>()
  const input = useWatch({ control, name: "tagInput" })
  const { commitTags } = useDetailCommits(note)
  const suggestions = suggestTags(existingTags, note.tags, input)

  function addTag(tag: string): void {
    setValue("tagInput", tag)
    clearErrors("tagInput")
    commitTags()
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
