import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { TextInput } from "@/components/ui/TextInput"
import type { Note } from "@/lib/database/schema"
import { useWrite } from "@/lib/database/useWrite"
import { blurField, focusField } from "@/lib/editor/editorStore"
import { useField, useFieldStore } from "@/lib/editor/fieldStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"
import { isTagInputComplete } from "@/lib/tags/parseTags"
import { removeNoteTag } from "@/lib/tags/repository"

import { DetailFrame } from "./DetailFrame"
import { TagChip } from "./TagChip"

export function TagsField({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation()
  const { setField } = useFieldStore()
  const field = useField("tagInput")
  const { commitTags } = useDetailCommits()
  const { write } = useWrite()

  function changeText(text: string): void {
    setField("tagInput", { text })
    if (isTagInputComplete(text)) void commitTags()
  }

  function endEditing(): void {
    blurField("tagInput")
    void commitTags()
  }

  return (
    <DetailFrame name="tagInput" className="min-w-54 flex-1 flex-wrap gap-x-1.5 px-2.5">
      {note.tags.map(tag => (
        <TagChip
          key={tag}
          tag={tag}
          icon={X}
          label={t("editor.tags.remove", { tag })}
          onPress={() =>
            write("tags.remove", ({ database }) => removeNoteTag(database, note.id, tag))
          }
        />
      ))}
      <TextInput
        label={t("editor.tags.label")}
        placeholder={t("editor.tags.placeholder")}
        autoCapitalize="none"
        returnKeyType="done"
        // Enter adds the tag and keeps the keyboard open. In an empty field it closes the keyboard.
        submitBehavior={field.text === "" ? "blurAndSubmit" : "submit"}
        value={field.text}
        onChangeText={changeText}
        onSubmitEditing={commitTags}
        onFocus={() => focusField("tagInput")}
        onBlur={endEditing}
        className="w-18 grow px-0.5"
      />
    </DetailFrame>
  )
}
