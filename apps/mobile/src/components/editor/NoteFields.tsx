import { type ComponentRef, type ReactNode, useRef } from "react"
import { ScrollView, View } from "react-native"

import type { Note } from "@/lib/database/schema"
import { useFocusScroll } from "@/lib/editor/useFocusScroll"
import { BLOCK_KINDS } from "@/lib/notes/blocks"

import { BlockEditor } from "./BlockEditor"
import { NoteDetails } from "./NoteDetails"

export function NoteFields({ note, hasPhoto }: { note: Note; hasPhoto: boolean }): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const { scrollViewProps, measureSection, maxFieldHeight } = useFocusScroll(scrollViewRef)
  return (
    <ScrollView
      ref={scrollViewRef}
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4 pb-3"
    >
      {BLOCK_KINDS.map(kind => (
        <View key={kind} className="py-1.5" onLayout={event => measureSection(kind, event)}>
          <BlockEditor
            note={note}
            kind={kind}
            hasPhoto={hasPhoto}
            maxFocusedHeight={maxFieldHeight}
          />
        </View>
      ))}
      <View className="py-1.5" onLayout={event => measureSection("details", event)}>
        <NoteDetails note={note} />
      </View>
    </ScrollView>
  )
}
