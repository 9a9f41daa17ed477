import { useIsFocused } from "@react-navigation/native"
import Camera from "lucide-react-native/icons/camera"
import { type ReactNode, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BookHeader } from "@/components/books/BookHeader"
import { BookSummary } from "@/components/books/BookSummary"
import { ImportProgress } from "@/components/capture/ImportProgress"
import { CaptureBar } from "@/components/notes/CaptureBar"
import { NoteList } from "@/components/notes/NoteList"
import { SelectionBar } from "@/components/notes/SelectionBar"
import { SelectionHeader } from "@/components/notes/SelectionHeader"
import { EmptyState } from "@/components/ui/EmptyState"
import { READABLE_WIDTH_CLASSES, Screen } from "@/components/ui/Screen"
import { useBook } from "@/lib/books/queries"
import { useNoteCount } from "@/lib/notes/queries"
import { exitSelectionMode, useSelectedNoteIds } from "@/lib/notes/selection"
import { mergeClassNames } from "@/lib/theme/classNames"
import type { RootScreenProps } from "@/navigation/routes"

/** Past this scroll offset the summary's title is hidden, so the top bar shows it. */
const SUMMARY_TITLE_BOTTOM_PT = 32

export function BookDetailScreen({ route, navigation }: RootScreenProps<"BookDetail">): ReactNode {
  const { bookId, newNoteId } = route.params
  const { t } = useTranslation()
  const book = useBook(bookId)
  const noteCount = useNoteCount(bookId)
  const selectedNoteIds = useSelectedNoteIds()
  const [isScrolled, setIsScrolled] = useState(false)
  const isDeleted = book === null
  const isFocused = useIsFocused()

  useEffect(() => exitSelectionMode, [bookId])

  // The editor on top of this screen deletes the sample's book with its note, and closes first.
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack()
  }, [isDeleted, isFocused, navigation])

  if (!book) return null
  const summary = (
    <BookSummary book={book} noteCount={noteCount} isSelecting={selectedNoteIds !== null} />
  )
  return (
    <Screen>
      {selectedNoteIds ? (
        <SelectionHeader
          bookId={bookId}
          noteCount={noteCount}
          selectedCount={selectedNoteIds.size}
        />
      ) : (
        <BookHeader book={{ ...book, noteCount }} isTitleVisible={isScrolled && noteCount > 0} />
      )}
      <View className={mergeClassNames("flex-1", READABLE_WIDTH_CLASSES)}>
        <ImportProgress bookId={bookId} />
        {noteCount > 0 ? (
          <NoteList
            bookId={bookId}
            newNoteId={newNoteId}
            header={summary}
            onScroll={offsetPt => setIsScrolled(offsetPt > SUMMARY_TITLE_BOTTOM_PT)}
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
          <CaptureBar bookId={bookId} />
        )}
      </View>
    </Screen>
  )
}
