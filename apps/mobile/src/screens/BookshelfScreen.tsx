import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BookGrid } from "@/components/books/BookGrid"
import { EmptyShelf } from "@/components/books/EmptyShelf"
import { LatestBookCard } from "@/components/books/LatestBookCard"
import { SampleNotice } from "@/components/guide/SampleNotice"
import { Button } from "@/components/ui/Button"
import { TabHeader } from "@/components/ui/Header"
import { Screen } from "@/components/ui/Screen"
import { AppendAllRow } from "@/components/vault/AppendAllRow"
import { useShelfBooks } from "@/lib/books/queries"
import { useBookActions } from "@/lib/books/useBookActions"
import { showActionMenu } from "@/lib/feedback/dialog"

export function BookshelfScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const books = useShelfBooks()
  const getBookActions = useBookActions()
  const addBook = (): void => navigation.navigate("BookForm", {})
  const hasBooks = books.length > 0
  return (
    <Screen hasTabBar>
      <TabHeader
        title={t("common.tabs.bookshelf")}
        trailing={
          hasBooks && (
            <Button size="small" icon={Plus} label={t("books.addBook")} onPress={addBook} />
          )
        }
      />
      {hasBooks ? (
        <BookGrid
          books={books}
          header={
            <>
              <LatestBookCard book={books[0]} />
              <View className="px-2 pb-2">
                <SampleNotice />
                <AppendAllRow />
              </View>
            </>
          }
          onOpen={book => navigation.navigate("BookDetail", { bookId: book.id })}
          onShowMenu={book => void showActionMenu(book.title, getBookActions(book))}
        />
      ) : (
        <EmptyShelf onAddBook={addBook} />
      )}
    </Screen>
  )
}
