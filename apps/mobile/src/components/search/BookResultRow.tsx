import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactNode } from "react"
import { Keyboard, View } from "react-native"

import { BookCover } from "@/components/books/BookCover"
import { Icon } from "@/components/ui/Icon"
import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { getBookCover } from "@/lib/books/cover"
import type { Book } from "@/lib/database/schema"
import { getSemiboldFallback } from "@/lib/theme/fonts"

import { MarkedText } from "./MarkedText"

/** Heads a book's results, and opens the book. */
export function BookResultRow({ book, terms }: { book: Book; terms: string[] }): ReactNode {
  const navigation = useNavigation()

  function openBook(): void {
    Keyboard.dismiss()
    navigation.navigate("BookDetail", { bookId: book.id })
  }

  return (
    <Pressable
      role="button"
      onPress={openBook}
      className="mt-1.5 flex-row items-center gap-3 px-4 py-2.5 active:bg-muted"
    >
      <BookCover cover={getBookCover(book)} width={24} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} style={getSemiboldFallback(book.title)}>
          <MarkedText text={book.title} terms={terms} />
        </Text>
        {book.author !== null && (
          <Text variant="caption" color="muted-foreground" numberOfLines={1}>
            <MarkedText text={book.author} terms={terms} />
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} color="muted-foreground" />
    </Pressable>
  )
}
