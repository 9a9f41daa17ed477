import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AddBookButton } from "@/components/books/AddBookButton"
import { BookGrid } from "@/components/books/BookGrid"
import { DailyNoteCard } from "@/components/books/DailyNoteCard"
import { EmptyShelf } from "@/components/books/EmptyShelf"
import { LatestBookBar } from "@/components/books/LatestBookBar"
import { ShelfOrderButton } from "@/components/books/ShelfOrderButton"
import { SampleNotice } from "@/components/guide/SampleNotice"
import { TabHeader } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"
import { AppendAllRow } from "@/components/vault/AppendAllRow"
import { useShelfBooks } from "@/lib/books/queries"
import { sortBooks } from "@/lib/books/shelfOrder"
import { useBookActions } from "@/lib/books/useBookActions"
import { showActionMenu } from "@/lib/feedback/dialog"
import { useSettings } from "@/lib/settings/queries"

export function BookshelfScreen(): ReactNode {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const books = useShelfBooks()
  const { shelfOrder, isDailyNoteHidden } = useSettings()
  const sortedBooks = useMemo(
    () => sortBooks(books, shelfOrder, i18n.language),
    [books, shelfOrder, i18n.language]
  )
  const getBookActions = useBookActions()
  const addBook = (): void => navigation.navigate("BookForm", {})
  const hasBooks = books.length > 0
  return (
    <Screen hasTabBar>
      <TabHeader
        title={t("common.tabs.bookshelf")}
        trailing={
          hasBooks && (
            <View className="flex-row items-center gap-1">
              {books.length > 1 && <ShelfOrderButton />}
              <AddBookButton onPress={addBook} />
            </View>
          )
        }
      />
      {hasBooks ? (
        <BookGrid
          // Another order starts at the top.
          key={shelfOrder}
          books={sortedBooks}
          header={
            <View className="gap-1 px-2 pb-3">
              <SampleNotice />
              {!isDailyNoteHidden && <DailyNoteCard />}
              <AppendAllRow />
            </View>
          }
          onOpen={book => navigation.navigate("BookDetail", { bookId: book.id })}
          onShowMenu={book => void showActionMenu(book.title, getBookActions(book))}
        />
      ) : (
        <EmptyShelf onAddBook={addBook} />
      )}
      {hasBooks && <LatestBookBar book={books[0]} />}
    </Screen>
  )
}
