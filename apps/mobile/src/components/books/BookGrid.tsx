import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useRef } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Pressable } from "@/components/ui/Pressable"
import { Text } from "@/components/ui/Text"
import { LARGE_FONT_SCALE, useFontScale } from "@/components/ui/useFontScale"
import { getBookCover } from "@/lib/books/cover"
import type { ShelfBook } from "@/lib/books/repository"
import { splitTitle, wrapWords } from "@/lib/books/wrapTitle"

import { BookCover } from "./BookCover"

const GAP_PT = 16
const MIN_COLUMN_COUNT = 3
const PREFERRED_COLUMN_WIDTH_PT = 150
const CAPTION_FONT_SIZE_PT = 13
const MAX_CAPTION_LINE_COUNT = 2

/** A word that is wider than the cover is truncated, not split. */
function TitleCaption({ title, width }: { title: string; width: number }): ReactNode {
  const fontSize = CAPTION_FONT_SIZE_PT * useFontScale()
  return wrapWords(splitTitle(title), width / fontSize, MAX_CAPTION_LINE_COUNT).map(
    (line, index) => (
      <Text key={index} variant="captionStrong" numberOfLines={1}>
        {line}
      </Text>
    )
  )
}

interface BookHandlers {
  onOpen: (book: ShelfBook) => void
  onShowMenu: (book: ShelfBook) => void
}

interface BookCellProps extends BookHandlers {
  book: ShelfBook
  coverWidth: number
}

function BookCell({ book, coverWidth, onOpen, onShowMenu }: BookCellProps): ReactNode {
  const { t } = useTranslation()
  const noteCount = t("common.noteCount", { count: book.noteCount })
  return (
    <Pressable
      role="button"
      aria-label={[book.title, book.author, noteCount].filter(Boolean).join(", ")}
      accessibilityActions={[{ name: "longpress", label: t("common.moreOptions") }]}
      onAccessibilityAction={() => onShowMenu(book)}
      onPress={() => onOpen(book)}
      onLongPress={() => onShowMenu(book)}
      className="gap-2 px-2 pb-5 active:opacity-70"
    >
      <BookCover cover={getBookCover(book)} title={book.title} width={coverWidth} />
      <View>
        <TitleCaption title={book.title} width={coverWidth} />
        {book.author !== null && (
          <Text
            variant="caption"
            color="muted-foreground"
            numberOfLines={1}
            className="text-[12px]"
          >
            {book.author}
          </Text>
        )}
        <Text variant="caption" color="muted-foreground" className="text-[12px]">
          {noteCount}
        </Text>
      </View>
    </Pressable>
  )
}

interface BookGridProps extends BookHandlers {
  books: ShelfBook[]
  header: ReactElement
}

export function BookGrid({ books, header, ...handlers }: BookGridProps): ReactNode {
  const listRef = useRef<FlashListRef<ShelfBook>>(null)
  useScrollToTop(listRef)
  const insets = useSafeAreaInsets()
  const { width, fontScale } = useWindowDimensions()
  const minColumnCount = fontScale < LARGE_FONT_SCALE ? MIN_COLUMN_COUNT : MIN_COLUMN_COUNT - 1
  const gridWidth = width - insets.left - insets.right - GAP_PT
  const columnCount = Math.max(minColumnCount, Math.floor(gridWidth / PREFERRED_COLUMN_WIDTH_PT))
  const coverWidth = gridWidth / columnCount - GAP_PT
  return (
    <FlashList
      ref={listRef}
      data={books}
      numColumns={columnCount}
      keyExtractor={book => book.id}
      renderItem={({ item }) => <BookCell book={item} coverWidth={coverWidth} {...handlers} />}
      ListHeaderComponent={header}
      // A book that moves to the front must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GAP_PT / 2 }}
    />
  )
}
