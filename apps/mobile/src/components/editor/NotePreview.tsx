import type { ReactNode } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"

import { MarkdownView } from "@/components/markdown/MarkdownView"
import { Text } from "@/components/ui/Text"
import type { Note } from "@/lib/database/schema"
import type { EditorFields } from "@/lib/editor/editorForm"
import { formatNoteMarkdown, hasNoteText } from "@/lib/markdown/formatNoteMarkdown"

/** Renders the Markdown that an export would write, with any unsaved text. */
export function NotePreview({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const { control } = useFormContext<EditorFields>()
  const [excerptText, thoughtText] = useWatch({ control, name: ["excerpt", "thought"] })
  const previewedNote = { ...note, excerptText, thoughtText }
  const isUnsaved = excerptText !== note.excerptText || thoughtText !== note.thoughtText
  return (
    <ScrollView testID="markdown-preview" contentContainerClassName="gap-3 px-4 pt-2 pb-4">
      <MarkdownView markdown={formatNoteMarkdown(previewedNote)} />
      {isUnsaved && (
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
