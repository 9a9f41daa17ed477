import { useNavigation } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"

import { hideToast } from "@/lib/feedback/toast"
import { useNote } from "@/lib/notes/queries"

import { JoinOffer } from "./JoinOffer"
import { NoteRow } from "./NoteRow"

/** Lets the last row scroll clear of a toast. */
const BOTTOM_PADDING_PT = 72

function NoteListItem({ noteId }: { noteId: string }): ReactNode {
  const navigation = useNavigation()
  const note = useNote(noteId)

  function openNote(): void {
    // "Next page" would cover the editor's fields.
    hideToast()
    navigation.navigate("NoteEditor", { noteId })
  }

  return (
    note && (
      <>
        <JoinOffer note={note} />
        <NoteRow note={note} onOpen={openNote} />
      </>
    )
  )
}

interface NoteListProps {
  noteIds: string[]
  /** The list scrolls to this note. */
  newNoteId?: string
  header: ReactElement
  onScroll: (offsetPt: number) => void
}

export function NoteList({ noteIds, newNoteId, header, onScroll }: NoteListProps): ReactNode {
  const listRef = useRef<FlashListRef<string>>(null)
  const [isLoaded, setIsLoaded] = useState(false)
  const scrolledNoteIdRef = useRef<string>(undefined)

  useEffect(() => {
    if (!isLoaded || newNoteId === undefined || newNoteId === scrolledNoteIdRef.current) return
    const index = noteIds.indexOf(newNoteId)
    if (index < 0) return
    scrolledNoteIdRef.current = newNoteId
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 })
  }, [isLoaded, newNoteId, noteIds])

  return (
    <FlashList
      ref={listRef}
      data={noteIds}
      keyExtractor={noteId => noteId}
      renderItem={({ item }) => <NoteListItem noteId={item} />}
      ListHeaderComponent={header}
      onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
      onLoad={() => setIsLoaded(true)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: BOTTOM_PADDING_PT }}
    />
  )
}
