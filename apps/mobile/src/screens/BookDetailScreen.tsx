import Camera from "lucide-react-native/icons/camera"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BookSummary } from "@/components/books/BookSummary"
import { ImportProgress } from "@/components/capture/ImportProgress"
import { CaptureBar } from "@/components/notes/CaptureBar"
import { NoteList } from "@/components/notes/NoteList"
import { SelectionBar } from "@/components/notes/SelectionBar"
import { SelectionHeader } from "@/components/notes/SelectionHeader"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { Header } from "@/components/ui/Header"
import { IconButton } from "@/components/ui/IconButton"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import { useBook } from "@/lib/books/queries"
import { useBookActions } from "@/lib/books/useBookActions"
import { useTypedNote } from "@/lib/editor/useTypedNote"
import { showActionMenu } from "@/lib/feedback/dialog"
import { useNoteIds } from "@/lib/notes/queries"
import { exitSelectionMode, selectNotes, useSelectedNoteIds } from "@/lib/notes/selection"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { RootScreenProps } from "@/navigation/routes"

export function BookDetailScreen({ route, navigation }: RootScreenProps<"BookDetail">): ReactNode {
  const { bookId, newNoteId } = route.params
  const { t } = useTranslation()
  const book = useBook(bookId)
  const noteIds = useNoteIds(bookId)
  const selectedNoteIds = useSelectedNoteIds()
  const getBookActions = useBookActions(navigation.goBack)
  const openTypedNote = useTypedNote()

  useEffect(() => exitSelectionMode, [bookId])

  if (!book) return null
  const noteCount = noteIds.length
  const summary = <BookSummary book={book} noteCount={noteCount} />
  return (
    <Screen>
      {selectedNoteIds ? (
        <SelectionHeader allNoteIds={noteIds} selectedCount={selectedNoteIds.size} />
      ) : (
        <Header
          trailing={
            <>
              {noteCount > 0 && (
                <Button
                  variant="plain"
                  size="small"
                  label={t("notes.select")}
                  onPress={() => selectNotes([])}
                />
              )}
              <IconButton
                icon={Ellipsis}
                label={t("common.moreOptions")}
                onPress={() =>
                  void showActionMenu(book.title, getBookActions({ ...book, noteCount }))
                }
              />
            </>
          }
        />
      )}
      <View className={mergeClassNames("flex-1", READABLE_WIDTH_CLASSES)}>
        <ImportProgress bookId={bookId} />
        {noteCount > 0 ? (
          <NoteList
            noteIds={noteIds}
            newNoteId={newNoteId}
            header={selectedNoteIds ? null : summary}
          />
        ) : (
          <>
            {summary}
            <EmptyState
              icon={Camera}
              title={t("notes.empty.title")}
              message={t("notes.empty.message")}
            />
          </>
        )}
        {selectedNoteIds ? (
          <SelectionBar book={book} noteIds={[...selectedNoteIds]} />
        ) : (
          <CaptureBar bookId={bookId} onTypeNote={() => openTypedNote(bookId)} />
        )}
      </View>
    </Screen>
  )
}
