import { type ReactNode, useEffect, useEffectEvent } from "react"
import { AppState, View } from "react-native"

import { FieldError } from "@/components/ui/FieldError"
import type { Note } from "@/lib/database/schema"
import { useEditorStore } from "@/lib/editor/editorStore"
import { useField } from "@/lib/editor/fieldStore"
import { useDetailCommits } from "@/lib/editor/useDetailCommits"

import { PageField } from "./PageField"
import { TagsField } from "./TagsField"
import { TagSuggestions } from "./TagSuggestions"

/** The page and the tags. */
export function NoteDetails({ note }: { note: Note }): ReactNode {
  const page = useField("page")
  const tagInput = useField("tagInput")
  const areTagsFocused = useEditorStore(state => state.focusedField === "tagInput")
  const { commitDetails } = useDetailCommits()

  // The system can kill the app in the background, and the focused field gets no blur event first.
  const commitBeforeSuspension = useEffectEvent(commitDetails)
  useEffect(() => {
    const subscription = AppState.addEventListener("change", appState => {
      if (appState !== "active") void commitBeforeSuspension()
    })
    return () => subscription.remove()
  }, [])

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap gap-3">
        <PageField />
        <TagsField note={note} />
      </View>
      <FieldError message={page.error} />
      <FieldError message={tagInput.error} />
      {areTagsFocused && <TagSuggestions note={note} />}
    </View>
  )
}
