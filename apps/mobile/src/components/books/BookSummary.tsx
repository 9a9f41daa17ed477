import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { RetryBanner } from "@/components/recognition/RetryBanner"
import { Text } from "@/components/ui/Text"
import { AppendNewNotesButton } from "@/components/vault/AppendNewNotesButton"
import { getBookCover } from "@/lib/books/bookForm"
import type { Book } from "@/lib/database/schema"

import { BookCover } from "./BookCover"

interface BookSummaryProps {
  book: Book
  noteCount: number
}

/** The top of Book Detail. */
export function BookSummary({ book, noteCount }: BookSummaryProps): ReactNode {
  const { t } = useTranslation()
  const details = [book.author, t("common.noteCount", { count: noteCount })]
  return (
    <View className="gap-3 px-4 pb-4">
      <View className="flex-row gap-4">
        <BookCover cover={getBookCover(book)} title={book.title} width={72} />
        <View className="flex-1 justify-center">
          <Text role="heading" variant="title" numberOfLines={3}>
            {book.title}
          </Text>
          <Text variant="secondary" color="muted-foreground" numberOfLines={2}>
            {details.filter(Boolean).join(" · ")}
          </Text>
          <AppendNewNotesButton book={book} />
        </View>
      </View>
      <RetryBanner bookId={book.id} />
    </View>
  )
}
