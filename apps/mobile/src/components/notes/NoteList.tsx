import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"

import type { Settings } from "@/lib/database/schema"
import { useNote } from "@/lib/notes/queries"
import { usePagedNoteIds } from "@/lib/notes/usePagedNoteIds"
import { useSettings } from "@/lib/settings/queries"

import { JoinOffer } from "./JoinOffer"
import { NoteRow } from "./NoteRow"
import { ReadNote } from "./ReadNote"

/** Lets the last row scroll clear of a toast. */
const BOTTOM_PADDING_PT = 112
/** In screens before the end of the loaded notes. */
const LOAD_MORE_THRESHOLD = 4

function NoteListItem({ noteId, view }: { noteId: string; view: Settings["noteView"] }): ReactNode {
  const note = useNote(noteId)
  return (
    note && (
      <>
        <JoinOffer note={note} />
        {view === "read" ? <ReadNote note={note} /> : <NoteRow note={note} />}
      </>
    )
  )
}

interface NoteListProps {
  bookId: string
  /** The list scrolls to this note. */
  newNoteId?: string
  header: ReactElement
  onScroll: (offsetPt: number) => void
}

export function NoteList({ bookId, newNoteId, header, onScroll }: NoteListProps): ReactNode {
  const { noteView } = useSettings()
  const { noteIds, loadMoreNotes } = usePagedNoteIds(bookId, newNoteId !== undefined)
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
      renderItem={({ item }) => <NoteListItem noteId={item} view={noteView} />}
      ListHeaderComponent={header}
      onScroll={event => onScroll(event.nativeEvent.contentOffset.y)}
      onEndReached={loadMoreNotes}
      onEndReachedThreshold={LOAD_MORE_THRESHOLD}
      onLoad={() => setIsLoaded(true)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: BOTTOM_PADDING_PT }}
    />
  )
}
