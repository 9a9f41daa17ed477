import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { MarkdownView } from "@/components/markdown/MarkdownView"
import { Text } from "@/components/ui/Text"
import type { Note } from "@/lib/database/schema"
import { isUnsaved } from "@/lib/editor/editorText"
import { useField } from "@/lib/editor/fieldStore"
import { formatNoteMarkdown, hasNoteText } from "@/lib/markdown/formatNoteMarkdown"

/** Renders the Markdown that an export would write, with any unsaved text. */
export function NotePreview({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const excerpt = useField("excerpt")
  const thought = useField("thought")
  const previewedNote = { ...note, excerptText: excerpt.text, thoughtText: thought.text }
  return (
    <ScrollView testID="markdown-preview" contentContainerClassName="gap-3 px-4 pt-2 pb-4">
      <MarkdownView markdown={formatNoteMarkdown(previewedNote)} />
      {[excerpt, thought].some(isUnsaved) && (
        <Text variant="caption" color="muted-foreground">
          {t("editor.preview.unsaved")}
        </Text>
      )}
      {!hasNoteText(previewedNote) && (
        <Text variant="caption" color="muted-foreground">
          {t("editor.preview.empty")}
        </Text>
      )}
    </ScrollView>
  )
}
