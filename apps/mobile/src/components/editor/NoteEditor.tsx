import type { ReactNode } from "react"
import { FormProvider, useForm } from "react-hook-form"
import { useWindowDimensions, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { READABLE_WIDTH_CLASSES } from "@/components/ui/Screen"
import type { Note } from "@/lib/database/schema"
import { getInitialFields } from "@/lib/editor/editorForm"
import { isWideLayout } from "@/lib/editor/editorLayout"
import { useEditorStore } from "@/lib/editor/editorStore"
import { useNoteImages } from "@/lib/editor/queries"
import { mergeClassNames } from "@/lib/theme/classNames"

import { EditorHeader } from "./EditorHeader"
import { NoteFields } from "./NoteFields"
import { NotePreview } from "./NotePreview"
import { PhotoPane } from "./PhotoPane"

interface NoteEditorProps {
  /** The form takes its texts once, so another note needs another `key`. */
  note: Note
  noteIds: string[]
  onOpenNote: (noteId: string) => void
}

/** Must be a direct child of `Screen`: KeyboardAvoidingView measures itself within its parent. */
export function NoteEditor({ note, noteIds, onOpenNote }: NoteEditorProps): ReactNode {
  const form = useForm({ defaultValues: getInitialFields(note) })
  const images = useNoteImages(note.id)
  const isPreviewVisible = useEditorStore(state => state.isPreviewVisible)
  const hasPhoto = images.length > 0
  const hasTwoColumns = isWideLayout(useWindowDimensions()) && hasPhoto

  return (
    <FormProvider {...form}>
      <EditorHeader note={note} hasPhoto={hasPhoto} noteIds={noteIds} onOpenNote={onOpenNote} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={mergeClassNames("flex-1", hasTwoColumns ? "flex-row" : READABLE_WIDTH_CLASSES)}
        >
          {hasPhoto && <PhotoPane noteId={note.id} images={images} isColumn={hasTwoColumns} />}
          <View className="flex-1">
            {/* The fields stay mounted under the preview, to take recognition results. */}
            <View className="flex-1" style={{ display: isPreviewVisible ? "none" : "flex" }}>
              <NoteFields note={note} hasPhoto={hasPhoto} />
            </View>
            {isPreviewVisible && <NotePreview note={note} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </FormProvider>
  )
}
