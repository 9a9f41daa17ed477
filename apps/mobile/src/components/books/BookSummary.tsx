import type { ReactNode } from "react"
import { View } from "react-native"

import { RetryBanner } from "@/components/recognition/RetryBanner"
import { AppendNewNotesButton } from "@/components/vault/AppendNewNotesButton"
import { CheckWordsButton } from "@/components/wordCheck/CheckWordsButton"
import type { Book } from "@/lib/database/schema"

import { BookTitleRow } from "./BookTitleRow"

interface BookSummaryProps {
  book: Book
  noteCount: number
  isSelecting: boolean
}

/** The top of Book Detail. It stays in selection mode, so that a long press moves no row. */
export function BookSummary({ book, noteCount, isSelecting }: BookSummaryProps): ReactNode {
  return (
    <View className="gap-3 px-4 pb-3">
      <BookTitleRow book={book} noteCount={noteCount} />
      <View className="-mt-2 flex-row flex-wrap gap-x-2">
        <CheckWordsButton bookId={book.id} isDisabled={isSelecting} />
        <AppendNewNotesButton book={book} isDisabled={isSelecting} />
      </View>
      <RetryBanner bookId={book.id} />
    </View>
  )
}
