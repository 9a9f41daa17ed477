import type { ReactNode } from "react"
import { useWindowDimensions, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"

import { READABLE_WIDTH_CLASSES } from "@/components/ui/Screen"
import type { Note } from "@/lib/database/schema"
import { isWideLayout } from "@/lib/editor/editorLayout"
import { useEditorStore } from "@/lib/editor/editorStore"
import { FieldStoreContext, useNoteFieldStore } from "@/lib/editor/fieldStore"
import { useNoteImages } from "@/lib/editor/queries"
import { mergeClassNames } from "@/lib/theme/classNames"

import { EditorHeader } from "./EditorHeader"
import { EditorToolbar } from "./EditorToolbar"
import { NoteFields } from "./NoteFields"
import { NotePreview } from "./NotePreview"
import { PhotoPane } from "./PhotoPane"

interface NoteEditorProps {
  note: Note
  noteIds: string[]
  onOpenNote: (noteId: string) => void
}

/** Must be a direct child of `Screen`: KeyboardAvoidingView measures itself within its parent. */
export function NoteEditor({ note, noteIds, onOpenNote }: NoteEditorProps): ReactNode {
  const fieldStore = useNoteFieldStore(note)
  const images = useNoteImages(note.id)
  const isPreviewVisible = useEditorStore(state => state.isPreviewVisible)
  const hasPhoto = images.length > 0
  const hasTwoColumns = isWideLayout(useWindowDimensions()) && hasPhoto

  return (
    <FieldStoreContext value={fieldStore}>
      <EditorHeader note={note} noteIds={noteIds} onOpenNote={onOpenNote} />
      {/* The header has no key, so that its buttons stay while the reader pages through notes. */}
      <KeyboardAvoidingView key={note.id} behavior="padding" style={{ flex: 1 }}>
        <View
          className={mergeClassNames("flex-1", hasTwoColumns ? "flex-row" : READABLE_WIDTH_CLASSES)}
        >
          {hasPhoto ? (
            <PhotoPane note={note} images={images} isColumn={hasTwoColumns} />
          ) : (
            <EditorToolbar noteId={note.id} imageCount={0} />
          )}
          <View className="flex-1">
            {/* The fields stay mounted under the preview, to keep their scroll position. */}
            <View className="flex-1" style={{ display: isPreviewVisible ? "none" : "flex" }}>
              <NoteFields note={note} hasPhoto={hasPhoto} />
            </View>
            {isPreviewVisible && <NotePreview note={note} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </FieldStoreContext>
  )
}
