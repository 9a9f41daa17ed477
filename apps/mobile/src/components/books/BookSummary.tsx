import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { RetryBanner } from "@/components/recognition/RetryBanner"
import { Text } from "@/components/ui/Text"
import { AppendNewNotesButton } from "@/components/vault/AppendNewNotesButton"
import { CheckWordsButton } from "@/components/wordCheck/CheckWordsButton"
import { getBookCover } from "@/lib/books/cover"
import type { Book } from "@/lib/database/schema"

import { BookCover } from "./BookCover"

/** In characters. A longer title is set smaller, so that three lines show more of it. */
const MAX_LARGE_TITLE_LENGTH = 30

interface BookSummaryProps {
  book: Book
  noteCount: number
  isSelecting: boolean
}

/** The top of Book Detail. It stays in selection mode, so that a long press moves no row. */
export function BookSummary({ book, noteCount, isSelecting }: BookSummaryProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="gap-3 px-4 pb-4">
      <View className="flex-row gap-3.5">
        <BookCover cover={getBookCover(book)} title={book.title} width={68} />
        <View className="flex-1 justify-center">
          <Text
            role="heading"
            variant="title"
            numberOfLines={3}
            className={
              book.title.length > MAX_LARGE_TITLE_LENGTH ? "text-[18px] leading-[24px]" : undefined
            }
          >
            {book.title}
          </Text>
          {book.author !== null && (
            <Text variant="secondary" color="muted-foreground" numberOfLines={1}>
              {book.author}
            </Text>
          )}
          <Text variant="caption" color="muted-foreground">
            {t("common.noteCount", { count: noteCount })}
          </Text>
        </View>
      </View>
      <View className="-mt-2 flex-row flex-wrap gap-x-2">
        <CheckWordsButton bookId={book.id} isDisabled={isSelecting} />
        <AppendNewNotesButton book={book} isDisabled={isSelecting} />
      </View>
      <RetryBanner bookId={book.id} />
    </View>
  )
}
