import { type ReactNode, useEffect, useEffectEvent } from "react"
import { useFormState } from "react-hook-form"
import { AppState, View } from "react-native"

import { FieldError } from "@/components/ui/FieldError"
import type { Note } from "@/lib/database/schema"
import type { EditorFields } from "@/lib/editor/editorForm"
import { useEditorStore } from "@/lib/editor/editorStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"

import { PageField } from "./PageField"
import { TagsField } from "./TagsField"
import { TagSuggestions } from "./TagSuggestions"

/** The page and the tags. */
export function NoteDetails({ note }: { note: Note }): ReactNode {
  const { errors } = useFormState<EditorFields>()
  const areTagsFocused = useEditorStore(state => state.focusedField === "tagInput")
  const { commitDetails } = useDetailCommits(note)

  // The system can kill the app in the background, and the focused field gets no blur event first.
  const commitBeforeSuspension = useEffectEvent(commitDetails)
  useEffect(() => {
    const subscription = AppState.addEventListener("change", appState => {
      if (appState !== "active") commitBeforeSuspension()
    })
    return () => subscription.remove()
  }, [])

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-3">
        <PageField note={note} />
        <TagsField note={note} />
      </View>
      <FieldError message={errors.page?.message} />
      <FieldError message={errors.tagInput?.message} />
      {areTagsFocused && <TagSuggestions note={note} />}
    </View>
  )
}
